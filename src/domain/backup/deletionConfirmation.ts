export const DELETION_CONFIRMATION_WORD = 'DELETE';

/** Ignores case and outer spaces, which keyboards add on their own. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETION_CONFIRMATION_WORD;
}
