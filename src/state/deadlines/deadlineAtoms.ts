import { atom } from 'jotai/vanilla';

import { type ClaimDeadline, getClaimDeadline } from '../../domain/deadlines/getClaimDeadline';
import {
  listDueDeadlines,
  listDueEvidence,
  listDueFollowUps,
} from '../../domain/deadlines/listDueItems';
import { hasOpenDifference } from '../../domain/discrepancies/hasOpenDifference';
import { wasAppealed } from '../../domain/lines/wasAppealed';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { Discrepancy } from '../../domain/records/discrepancy';
import type { Policy } from '../../domain/records/policy';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { compareText } from '../../domain/text/compareText';
import { createAtomFamily } from '../records/createAtomFamily';
import { claimBundleAtom, policyReconciliationsAtom } from '../records/reconciliationAtoms';
import {
  claimDiscrepanciesAtom,
  collectionAtoms,
  discrepancyIndexAtom,
  eventIndexAtom,
  allPolicyRulesAtom,
  policyRulesAtom,
  policyClaimsAtom,
} from '../records/recordAtoms';
import { todayAtom } from '../today/todayAtom';

function findDeadline(
  policy: Policy,
  reconciliation: Reconciliation,
  events: TimelineEvent[] = [],
  rows: Discrepancy[] = [],
): ClaimDeadline | undefined {
  return getClaimDeadline(policy, {
    reconciliation,
    wasAppealed: wasAppealed(reconciliation.claim, events),
    hasOpenDifference: hasOpenDifference(reconciliation, rows),
  });
}

export const claimDeadlineAtom = createAtomFamily((get, claimId) => {
  const bundle = get(claimBundleAtom(claimId));
  const rows = get(claimDiscrepanciesAtom(claimId));
  return bundle && findDeadline(bundle.policy, bundle.reconciliation, bundle.events, rows);
});

// Each source has its own atom, so that a save rescans only the policy or collection it changed.

const policyDeadlinesAtom = createAtomFamily((get, policyId) => {
  const policy = get(policyRulesAtom(policyId));
  if (policy === undefined) return [];
  const reconciliations = get(policyReconciliationsAtom(policyId));
  const eventIndex = get(eventIndexAtom);
  const rowIndex = get(discrepancyIndexAtom);

  const getDeadline = (claimId: string): ClaimDeadline | undefined => {
    const reconciliation = reconciliations?.get(claimId);
    return (
      reconciliation &&
      findDeadline(policy, reconciliation, eventIndex.get(claimId), rowIndex.get(claimId))
    );
  };
  return listDueDeadlines(policy, get(policyClaimsAtom(policyId)), getDeadline, get(todayAtom));
});

const dueFollowUpsAtom = atom((get) =>
  listDueFollowUps(Object.values(get(collectionAtoms.timelineEvents))),
);

const dueEvidenceAtom = atom((get) =>
  listDueEvidence(Object.values(get(collectionAtoms.evidenceItems))),
);

/** The deadlines, open follow-ups and open evidence of every claim, earliest first. */
export const dueItemsAtom = atom((get) =>
  get(allPolicyRulesAtom)
    .flatMap((policy) => get(policyDeadlinesAtom(policy.id)))
    .concat(get(dueFollowUpsAtom), get(dueEvidenceAtom))
    .sort((first, second) => compareText(first.dueDate, second.dueDate)),
);
