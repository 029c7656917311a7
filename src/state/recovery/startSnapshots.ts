import type { CommandContext } from '../commandContext';
import { takeSnapshot } from './takeSnapshot';

/** Takes a snapshot whenever the app goes to the background. Returns the function that stops it. */
export function startSnapshots(context: CommandContext): () => void {
  let pendingSnapshot = Promise.resolve();
  return context.services.appLifecycle.addStateListener((state) => {
    if (state === 'background') pendingSnapshot = pendingSnapshot.then(() => takeSnapshot(context));
  });
}
