import type { PacketRecords } from '../../packet/packetContent';
import { earlierDeductibleUsesAtom } from '../reconciliation/explanationAtoms';
import { createAtomFamily } from '../records/createAtomFamily';
import { claimBundleAtom } from '../records/reconciliationAtoms';
import { claimEvidenceAtom } from '../records/recordAtoms';

export type { PacketRecords };

/** Everything that a claim's packet prints. The value is a new object after any of it changes. */
export const packetRecordsAtom = createAtomFamily((get, claimId): PacketRecords | undefined => {
  const bundle = get(claimBundleAtom(claimId));
  if (bundle === undefined) return undefined;
  return {
    ...bundle,
    evidenceItems: get(claimEvidenceAtom(claimId)),
    earlierDeductibleUses: get(earlierDeductibleUsesAtom(claimId)),
  };
});
