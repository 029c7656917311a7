import type { CommandContext } from '../commandContext';
import { loadStatusAtom } from '../load/loadStatusAtom';
import { committedStateAtom, createEmptyState } from '../records/datasetAtom';
import { verifyRecords } from './verifyRecords';

/** Returns true when a loaded record is damaged and the load status became `unreadable`. */
export function enterRecoveryIfDamaged(context: CommandContext): boolean {
  if (context.store.get(loadStatusAtom) !== 'ready' || verifyRecords(context)) return false;
  context.store.set(committedStateAtom, createEmptyState('unreadable'));
  return true;
}
