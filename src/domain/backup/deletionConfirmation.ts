const CONFIRMATION_WORD = 'DELETE';

export const DELETION_CONFIRMATION_PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

/** Ignores case and outer spaces, which keyboards add on their own. */
export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === CONFIRMATION_WORD;
}
