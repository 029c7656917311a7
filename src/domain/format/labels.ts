import type { Claim, ClaimStatus } from '../records/claim';
import type { EvidenceOwner } from '../records/evidenceItem';
import type { LineDecision } from '../records/invoiceLine';
import type { UserEventType } from '../records/timelineEvent';

export const CLAIM_STATUS_LABELS: Record<ClaimStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  pending: 'Pending',
  paid: 'Paid',
  denied: 'Denied',
  appealed: 'Appealed',
};

export const LINE_DECISION_LABELS: Record<LineDecision, string> = {
  pending: 'Pending',
  covered: 'Covered',
  partial: 'Partial',
  denied: 'Denied',
};

export const EVENT_TYPE_LABELS: Record<UserEventType, string> = {
  call: 'Call',
  decision: 'Decision',
  payment: 'Payment',
  followUp: 'Follow-up',
  note: 'Note',
};

export const EVIDENCE_OWNER_LABELS: Record<EvidenceOwner, string> = {
  me: 'Me',
  clinic: 'Clinic',
  insurer: 'Insurer',
  other: 'Other',
};

export function getClaimTitle(claim: Claim): string {
  return claim.condition ?? 'Vet visit';
}
