import { createFormatter } from '../../domain/format/formatter';
import { type Correction, correctRecords } from '../../domain/reconciliation/causes/correction';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, SUCCESS } from '../commandResult';
import { stageLineDecisions } from '../lines/decideLines';
import { runTransaction } from '../transaction/runTransaction';

/** Saves `correction`, which a cause of the difference on `claimId` offered. */
export function applyCorrection(
  context: CommandContext,
  claimId: string,
  correction: Correction,
): CommandResult {
  return runTransaction(context, (transaction) => {
    const claim = transaction.getRecord('claims', claimId);
    const records = claim && transaction.getPolicyRecords(claim.policyId);
    if (!claim || !records) return RECORD_NOT_FOUND;

    const { policy, claims } = correctRecords(records, claim, correction);
    if (policy !== records.policy) transaction.putRecord('policies', policy);
    claims
      .filter((correctedClaim, index) => correctedClaim !== records.claims[index])
      .forEach((correctedClaim) => {
        transaction.putRecord('claims', { ...correctedClaim, updatedAt: transaction.now });
      });

    if (correction.lineDecision === undefined) return SUCCESS;
    // Lines go through their own command, which keeps the history of an appealed claim.
    const formatter = createFormatter(context.services.locale);
    return stageLineDecisions(transaction, formatter, { claimId, ...correction.lineDecision });
  });
}
