import type { InvoiceLine } from '../records/invoiceLine';
import type { PolicyRecords } from '../records/policyRecords';
import type { Payout } from './calculatePayout';
import {
  assumeDeductibleAlreadyMet,
  assumeDeductibleAppliedAgain,
  assumeSecondDeductible,
} from './causes/deductibleScenarios';
import type { Assumption, DifferenceCause, Scenario } from './causes/differenceCause';
import {
  assumeLinesIncluded,
  createExclusionSearch,
  listItemizedCharges,
} from './causes/lineScenarios';
import {
  assumeDraftsTookNoDeductible,
  assumeOtherOrder,
  findOtherRate,
  listPrecedingClaims,
} from './causes/policyScenarios';
import { CENTS_PER_UNIT } from './centsArithmetic';
import { reconcileClaims } from './reconcileClaims';
import type { Reconciliation } from './reconciliation';

const MAX_CAUSE_COUNT = 3;

/** Whole amounts leave so few distinct payments that some line matches by chance. */
function hasMostlyWholeAmounts(lines: readonly InvoiceLine[]): boolean {
  const wholeLines = lines.filter((line) => line.billedCents % CENTS_PER_UNIT === 0);
  return wholeLines.length * 2 > lines.length;
}

function isLineSpecific(assumption: Assumption): boolean {
  return (
    assumption.kind === 'linesExcluded' ||
    (assumption.kind === 'linesIncluded' && assumption.decision === 'denied')
  );
}

function findOffset(reconciliations: Reconciliation[], target: Reconciliation): Scenario[] {
  const other = reconciliations.find(
    ({ isFlagged, diffCents }) => isFlagged && diffCents === -target.diffCents,
  );
  if (other === undefined) return [];
  return [{ assumption: { kind: 'offsetByOtherClaim', otherClaim: other.claim }, payout: target }];
}

function findRounding(target: Reconciliation): Scenario[] {
  const roundedCents = Math.round(target.expectedCents / CENTS_PER_UNIT) * CENTS_PER_UNIT;
  if (roundedCents !== target.paidCents) return [];
  return [{ assumption: { kind: 'rounding' }, payout: target }];
}

function findCombinations(
  target: Reconciliation,
  otherOrder: Scenario,
  findExclusion: (base: Payout) => Scenario[],
): DifferenceCause[] {
  const assumeDeductibleChanges = (base: Payout): Scenario[] => [
    ...assumeDeductibleAppliedAgain(base),
    ...assumeDeductibleAlreadyMet(base),
  ];
  const combineScenarios = (first: Scenario, secondScenarios: Scenario[]): DifferenceCause[] =>
    secondScenarios
      .filter(({ payout }) => payout.expectedCents === target.paidCents)
      .map(({ assumption, payout }) => ({
        kind: 'combination',
        assumptions: [first.assumption, assumption],
        payout,
        isTentative: false,
      }));

  return [
    ...combineScenarios(otherOrder, assumeDeductibleChanges(otherOrder.payout)),
    ...[otherOrder, ...assumeDeductibleChanges(target)].flatMap((first) =>
      combineScenarios(first, findExclusion(first.payout)),
    ),
  ];
}

/**
 * Returns up to three assumptions under which the calculation gives the payment of a flagged claim
 * to the cent. A caller that has the policy's `reconciliations` can pass them, and `records` then
 * needs only the claim's own lines.
 */
export function findDifferenceCauses(
  records: PolicyRecords,
  claimId: string,
  reconciliations: ReadonlyMap<string, Reconciliation> = reconcileClaims(records),
): DifferenceCause[] {
  const target = reconciliations.get(claimId);
  if (target === undefined || !target.isFlagged) return [];

  const { policy } = records;
  const allClaims = [...reconciliations.values()];
  const precedingClaims = listPrecedingClaims(policy, allClaims, target);
  const claimLines = records.lines.filter((line) => line.claimId === claimId);
  const isCoincidenceLikely = hasMostlyWholeAmounts(claimLines);
  const findMatch = (scenarios: Scenario[]): Scenario[] =>
    scenarios.filter(({ payout }) => payout.expectedCents === target.paidCents).slice(0, 1);
  const toCause = ({ assumption, payout }: Scenario): DifferenceCause => ({
    ...assumption,
    payout,
    isTentative: isCoincidenceLikely && isLineSpecific(assumption),
  });

  const otherOrder = assumeOtherOrder(policy, precedingClaims, target);
  const policyMatches = [
    ...findMatch([otherOrder]),
    ...findMatch(assumeDraftsTookNoDeductible(policy, precedingClaims, target)),
  ];
  const appliedAgainMatch = findMatch(assumeDeductibleAppliedAgain(target));
  // Almost any assumption that lowers a small claim gives 0.00, so the others would prove nothing.
  if (target.paidCents === 0) return [...policyMatches, ...appliedAgainMatch].map(toCause);

  const charges = listItemizedCharges(target, claimLines);
  const findExclusion = createExclusionSearch(target, charges);
  const matches = [
    ...policyMatches,
    ...findOffset(allClaims, target),
    ...appliedAgainMatch,
    ...findMatch(assumeDeductibleAlreadyMet(target)),
    ...findMatch(assumeSecondDeductible(target)),
    ...findOtherRate(policy, precedingClaims, target),
    ...findExclusion(target),
    ...findMatch(assumeLinesIncluded(target, charges)),
    ...findRounding(target),
  ];
  const causes =
    matches.length > 0
      ? matches.map(toCause)
      : findCombinations(target, otherOrder, isCoincidenceLikely ? () => [] : findExclusion);
  return causes.slice(0, MAX_CAUSE_COUNT);
}
