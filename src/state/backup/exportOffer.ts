import { atom } from 'jotai/vanilla';

import { getExportOffer } from '../../domain/backup/getExportOffer';
import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS } from '../commandResult';
import { isReadOnlyAtom } from '../load/loadStatusAtom';
import { claimsAtom, metaAtom, petsAtom } from '../records/recordAtoms';
import { todayAtom } from '../today/todayAtom';
import { runTransaction } from '../transaction/runTransaction';

/** Undefined while the store is read-only, when a dismissal could not be saved. */
export const exportOfferAtom = atom((get) =>
  get(petsAtom).length === 0 || get(isReadOnlyAtom)
    ? undefined
    : getExportOffer(get(metaAtom), get(claimsAtom), get(todayAtom)),
);

export function dismissExportOffer(context: CommandContext): CommandResult {
  return runTransaction(context, (transaction) => {
    transaction.updateMeta({ exportPromptDismissedAt: transaction.now });
    return SUCCESS;
  });
}
