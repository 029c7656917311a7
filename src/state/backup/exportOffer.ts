import { atom } from 'jotai/vanilla';

import { getExportOffer } from '../../domain/backup/getExportOffer';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import { SUCCESS } from '../commandResults';
import { claimsAtom, metaAtom, petsAtom } from '../records/recordAtoms';
import { todayAtom } from '../today/todayAtom';
import { runTransaction } from '../transaction/runTransaction';

export const exportOfferAtom = atom((get) =>
  get(petsAtom).length === 0
    ? undefined
    : getExportOffer(get(metaAtom), get(claimsAtom), get(todayAtom)),
);

export function dismissExportOffer(context: CommandContext): CommandResult {
  return runTransaction(context, (transaction) => {
    transaction.updateMeta({ exportPromptDismissedAt: transaction.now });
    return SUCCESS;
  });
}
