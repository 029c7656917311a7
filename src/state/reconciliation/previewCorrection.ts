import { type Correction, correctRecords } from '../../domain/reconciliation/causes/correction';
import {
  type AffectedClaim,
  listAffectedClaims,
} from '../../domain/reconciliation/listAffectedClaims';
import type { CommandContext } from '../commandContext';
import { getPolicyRecords } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';
import { policyReconciliationsAtom } from '../records/reconciliationAtoms';
import { claimAtom } from '../records/recordAtoms';

/** Returns the other claims whose expected amount `correction` would change. It saves nothing. */
export function previewCorrection(
  { store }: CommandContext,
  claimId: string,
  correction: Correction,
): AffectedClaim[] {
  const claim = store.get(claimAtom(claimId));
  const records = claim && getPolicyRecords(store.get(datasetAtom), claim.policyId);
  const reconciliations = claim && store.get(policyReconciliationsAtom(claim.policyId));
  if (!claim || !records || !reconciliations) return [];
  return listAffectedClaims(reconciliations, correctRecords(records, claim, correction), claimId);
}
