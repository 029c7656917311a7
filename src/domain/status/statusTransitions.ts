import type { ClaimStatus } from '../records/claim';

/** Each status's direct transitions and forward skips, in the order of a claim's life. */
const NEXT_STATUSES: Record<ClaimStatus, readonly ClaimStatus[]> = {
  draft: ['submitted', 'pending', 'paid', 'denied'],
  submitted: ['pending', 'paid', 'denied'],
  pending: ['paid', 'denied'],
  paid: ['appealed'],
  // An insurer can reverse a denial and pay without a formal appeal.
  denied: ['appealed', 'paid'],
  appealed: ['paid', 'denied'],
};

export function getNextStatuses(status: ClaimStatus): readonly ClaimStatus[] {
  return NEXT_STATUSES[status];
}

export function canChangeStatus(status: ClaimStatus, nextStatus: ClaimStatus): boolean {
  return NEXT_STATUSES[status].includes(nextStatus);
}

export function isPaidOrDenied(status: ClaimStatus): boolean {
  return status === 'paid' || status === 'denied';
}
