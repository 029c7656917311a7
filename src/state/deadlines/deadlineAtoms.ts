import { atom, type Getter } from 'jotai/vanilla';

import { type ClaimDeadline, getClaimDeadline } from '../../domain/deadlines/getClaimDeadline';
import {
  listDueDeadlines,
  listDueEvidence,
  listDueFollowUps,
} from '../../domain/deadlines/listDueItems';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { Policy } from '../../domain/records/policy';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { hasOpenDifferenceAtom } from '../discrepancies/hasOpenDifferenceAtom';
import { createAtomFamily } from '../records/createAtomFamily';
import {
  claimBundleAtom,
  policyReconciliationsAtom,
  policyRecordsAtom,
} from '../records/reconciliationAtoms';
import { collectionAtoms, policiesAtom } from '../records/recordAtoms';
import { compareText } from '../records/relations';
import { todayAtom } from '../today/todayAtom';

function getAppealedClaimIds(events: readonly TimelineEvent[]): Set<string> {
  return new Set(
    events.filter((event) => event.nextStatus === 'appealed').map((event) => event.claimId),
  );
}

function readDeadline(
  get: Getter,
  policy: Policy,
  reconciliation: Reconciliation,
  appealedClaimIds: Set<string>,
): ClaimDeadline | undefined {
  const claimId = reconciliation.claim.id;
  return getClaimDeadline(policy, {
    reconciliation,
    wasAppealed: appealedClaimIds.has(claimId),
    hasOpenDifference: reconciliation.isFlagged && get(hasOpenDifferenceAtom(claimId)),
  });
}

export const claimDeadlineAtom = createAtomFamily((get, claimId) => {
  const bundle = get(claimBundleAtom(claimId));
  return (
    bundle &&
    readDeadline(get, bundle.policy, bundle.reconciliation, getAppealedClaimIds(bundle.events))
  );
});

// Each source has its own atom, so that a save rescans only the policy or collection it changed.

const policyDeadlinesAtom = createAtomFamily((get, policyId) => {
  const records = get(policyRecordsAtom(policyId));
  if (records === undefined) return [];
  const { policy, claims, events } = records;
  const appealedClaimIds = getAppealedClaimIds(events);
  const reconciliations = get(policyReconciliationsAtom(policyId));

  function getDeadline(claimId: string): ClaimDeadline | undefined {
    const reconciliation = reconciliations?.get(claimId);
    return reconciliation && readDeadline(get, policy, reconciliation, appealedClaimIds);
  }
  return listDueDeadlines(policy, claims, getDeadline, get(todayAtom));
});

const dueFollowUpsAtom = atom((get) =>
  listDueFollowUps(Object.values(get(collectionAtoms.timelineEvents))),
);

const dueEvidenceAtom = atom((get) =>
  listDueEvidence(Object.values(get(collectionAtoms.evidenceItems))),
);

/** The deadlines, open follow-ups and open evidence of every claim, earliest first. */
export const dueItemsAtom = atom((get) =>
  get(policiesAtom)
    .flatMap((policy) => get(policyDeadlinesAtom(policy.id)))
    .concat(get(dueFollowUpsAtom), get(dueEvidenceAtom))
    .sort((first, second) => compareText(first.dueDate, second.dueDate)),
);
