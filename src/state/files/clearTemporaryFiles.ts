import type { CommandContext } from '../commandContext';

/**
 * Deletes the exports, packets and picker copies of earlier runs. Call it once after the first
 * render: later, the directory holds files that are in use.
 */
export function clearTemporaryFiles({ services }: CommandContext): void {
  try {
    services.fileStore.clearDirectory('temporary');
  } catch (error) {
    services.logger.logError('temporaryFiles.clearFailed', error);
  }
}
