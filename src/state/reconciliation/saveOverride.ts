import { createFormatter } from '../../domain/format/formatter';
import { OVERRIDE_FIELD_NAMES, type OverrideKind } from '../../domain/reconciliation/overrideKind';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

export type OverrideInput = {
  claimId: string;
  overrideKind: OverrideKind;
  /** Undefined removes the override. */
  amountCents: number | undefined;
};

export function saveOverride(context: CommandContext, input: OverrideInput): CommandResult {
  const { claimId, overrideKind, amountCents } = input;
  return runTransaction(context, (transaction) => {
    const claim = transaction.getRecord('claims', claimId);
    const policy = claim && transaction.getRecord('policies', claim.policyId);
    const reconciliation = transaction.getReconciliation(claimId);
    if (!claim || !policy || !reconciliation) return RECORD_NOT_FOUND;

    const fieldName = OVERRIDE_FIELD_NAMES[overrideKind];
    if (claim[fieldName] === amountCents) return SUCCESS;
    if (amountCents !== undefined) {
      const maxAllowedCents = Math.max(0, reconciliation.billedCents);
      if (overrideKind === 'allowed' && amountCents > maxAllowedCents) {
        const formatter = createFormatter(context.services.locale);
        const maximum = formatter.formatMoney(maxAllowedCents, policy.currency);
        return rejectInput(`Enter ${maximum} or less, the amount billed`, 'amountCents');
      }
      if (overrideKind === 'annualLimit' && reconciliation.terms.annualLimitCents === undefined) {
        return rejectInput('Add an annual limit to the policy first', 'amountCents');
      }
    }

    transaction.putRecord('claims', {
      ...claim,
      [fieldName]: amountCents,
      updatedAt: transaction.now,
    });
    return SUCCESS;
  });
}
