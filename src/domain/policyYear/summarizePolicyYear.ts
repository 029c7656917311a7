import type { CalendarDate } from '../dates/calendarDate';
import { getPolicyYearRange, type PolicyYearRange } from '../reconciliation/policyYearRange';
import type { Reconciliation } from '../reconciliation/reconciliation';
import type { ClaimStatus } from '../records/claim';
import type { Policy } from '../records/policy';
import { getYearBalances, type YearBalances } from './getYearBalances';
import { type MonthlyPayment, sumMonthlyPayments } from './sumMonthlyPayments';

export type PolicyYearSummary = {
  range: PolicyYearRange;
  claimCount: number;
  claimCountsByStatus: Partial<Record<ClaimStatus, number>>;
  /** The claims that `billedCents` and `paidCents` cover: all but the drafts with no payment. */
  sentClaimCount: number;
  billedCents: number;
  paidCents: number;
  monthlyPayments: MonthlyPayment[];
  balances: YearBalances;
  /** A draft uses some of a deductible or a limit. */
  hasDraftUsage: boolean;
};

/** The balances use today's terms while the year runs, so a future term change does not apply yet. */
function getBalanceDate(
  range: PolicyYearRange,
  yearReconciliations: readonly Reconciliation[],
  today: CalendarDate,
): CalendarDate {
  if (today > range.endDate) return range.endDate;
  const latestClaim = yearReconciliations[yearReconciliations.length - 1]?.claim;
  const latestDate = latestClaim?.treatmentDate ?? range.startDate;
  return latestDate > today ? latestDate : today;
}

/** `reconciliations` is the result of `reconcileClaims` for all of the claims of `policy`. */
export function summarizePolicyYear(
  policy: Policy,
  reconciliations: ReadonlyMap<string, Reconciliation>,
  yearIndex: number,
  today: CalendarDate,
): PolicyYearSummary {
  const range = getPolicyYearRange(policy, yearIndex);
  const yearReconciliations: Reconciliation[] = [];
  const claimCountsByStatus: PolicyYearSummary['claimCountsByStatus'] = {};
  let sentClaimCount = 0;
  let billedCents = 0;
  let paidCents = 0;
  let hasDraftUsage = false;

  reconciliations.forEach((reconciliation) => {
    const { treatmentDate, status } = reconciliation.claim;
    if (treatmentDate < range.startDate || treatmentDate > range.endDate) return;
    yearReconciliations.push(reconciliation);
    claimCountsByStatus[status] = (claimCountsByStatus[status] ?? 0) + 1;
    if (status === 'draft') {
      hasDraftUsage ||= reconciliation.deductibleAppliedCents + reconciliation.expectedCents > 0;
      if (reconciliation.paymentCount === 0) return;
    }
    sentClaimCount += 1;
    billedCents += reconciliation.billedCents;
    paidCents += reconciliation.paidCents;
  });

  return {
    range,
    claimCount: yearReconciliations.length,
    claimCountsByStatus,
    sentClaimCount,
    billedCents,
    paidCents,
    monthlyPayments: sumMonthlyPayments(range, yearReconciliations),
    balances: getYearBalances({
      policy,
      reconciliations,
      yearReconciliations,
      yearStartDate: range.startDate,
      balanceDate: getBalanceDate(range, yearReconciliations, today),
    }),
    hasDraftUsage,
  };
}
