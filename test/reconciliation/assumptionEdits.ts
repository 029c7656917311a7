import type { Assumption } from '../../src/domain/reconciliation/causes/differenceCause';
import type { Claim } from '../../src/domain/records/claim';
import type { InvoiceLine } from '../../src/domain/records/invoiceLine';
import type { PolicyTerms } from '../../src/domain/records/policy';
import type { PolicyRecords } from '../../src/domain/records/policyRecords';
import { calculateReference } from './calculateReference';
import { getLastClaim } from './createPolicyRecords';

// Each function edits the records of the last claim, so that the reference can price an assumption.

export function editTerms(records: PolicyRecords, terms: Partial<PolicyTerms>): PolicyRecords {
  const termChanges = records.policy.termChanges.map((change) => ({ ...change, ...terms }));
  return { ...records, policy: { ...records.policy, ...terms, termChanges } };
}

export function editClaims(
  records: PolicyRecords,
  ids: string[],
  values: Partial<Claim>,
): PolicyRecords {
  const claims = records.claims.map((claim) =>
    ids.includes(claim.id) ? { ...claim, ...values } : claim,
  );
  return { ...records, claims };
}

export function editDeductible(records: PolicyRecords, remainingCents: number): PolicyRecords {
  const { id } = getLastClaim(records);
  return editClaims(records, [id], { deductibleRemainingOverrideCents: remainingCents });
}

export function editLines(
  records: PolicyRecords,
  editedLines: InvoiceLine[],
  decision: InvoiceLine['decision'],
): PolicyRecords {
  const lines = records.lines.map((line) =>
    editedLines.includes(line) ? { ...line, decision, allowedCents: undefined } : line,
  );
  return { ...records, lines };
}

export function getReferenceCents(records: PolicyRecords): number {
  return calculateReference(records).get(getLastClaim(records).id)?.expectedCents ?? NaN;
}

/** Returns undefined for the kinds that no edit of the records expresses. */
export function editForAssumption(
  records: PolicyRecords,
  assumption: Assumption,
): PolicyRecords | undefined {
  switch (assumption.kind) {
    case 'calculationOrder':
      return editTerms(records, { calculationOrder: assumption.calculationOrder });
    case 'draftClaim': {
      const ids = assumption.draftClaims.map((claim) => claim.id);
      return editClaims(records, ids, { isDeductibleWaived: true });
    }
    case 'deductibleAppliedAgain':
      return editDeductible(records, assumption.deductibleCents);
    case 'deductibleAlreadyMet':
      return editDeductible(records, 0);
    case 'linesExcluded':
      return editLines(records, assumption.lines.slice(-1), 'denied');
    case 'linesIncluded': {
      const { lines, decision } = assumption;
      return editLines(records, decision === 'pending' ? lines : lines.slice(-1), 'covered');
    }
    default:
      return undefined;
  }
}
