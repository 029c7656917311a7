import type { CommandContext } from '../state/commandContext';
import { claimAtom } from '../state/records/recordAtoms';
import { openRouteAtom } from './routeStack';

/** Opens the claim of a tapped reminder above whatever is open, so that no form loses its input. */
export function startReminderNavigation({ store, services }: CommandContext): () => void {
  return services.reminderScheduler.addTapListener((claimId) => {
    if (store.get(claimAtom(claimId)) !== undefined)
      store.set(openRouteAtom, { name: 'claimDetail', claimId });
  });
}
