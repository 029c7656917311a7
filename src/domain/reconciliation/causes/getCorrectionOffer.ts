import type { FigureFormat } from '../figureFormat';
import type { Correction } from './correction';
import { type Assumption, type DifferenceCause, listAssumptions } from './differenceCause';

/** `label` is the text of the button that applies `correction`. */
export type CorrectionOffer = { label: string; correction: Correction };

function getAssumptionOffer(
  assumption: Assumption,
  format: FigureFormat,
): CorrectionOffer | undefined {
  switch (assumption.kind) {
    case 'calculationOrder':
      return {
        label: 'My plan does this',
        correction: { calculationOrder: assumption.calculationOrder },
      };
    case 'draftClaim':
      return {
        label: assumption.draftClaims.length === 1 ? 'Don’t count it' : 'Don’t count them',
        correction: { waivedClaimIds: assumption.draftClaims.map((claim) => claim.id) },
      };
    case 'deductibleAppliedAgain':
      return {
        label: 'None of it was met',
        correction: { deductibleRemainingCents: assumption.deductibleCents },
      };
    case 'deductibleAlreadyMet':
      return { label: 'It was already met', correction: { deductibleRemainingCents: 0 } };
    case 'differentRate':
      // The correction changes the rate of the earlier claims too, so it must match with them.
      if (!assumption.isPolicyWide) return undefined;
      return {
        label: `My rate is ${format.formatRate(assumption.ratePct)}`,
        correction: { ratePct: assumption.ratePct },
      };
    case 'linesExcluded':
    case 'linesIncluded': {
      const lineIds = assumption.lines.map((line) => line.id);
      const isEveryLine = assumption.kind === 'linesIncluded' && assumption.decision === 'pending';
      // With several candidates, only the user knows which line to change.
      if (lineIds.length > 1 && !isEveryLine) return undefined;
      const decision = assumption.kind === 'linesExcluded' ? 'denied' : 'covered';
      return {
        label: `Mark ${lineIds.length === 1 ? 'it' : 'them'} ${decision}`,
        correction: { lineDecision: { lineIds, decision } },
      };
    }
    case 'offsetByOtherClaim':
    case 'secondDeductible':
    case 'rounding':
      return undefined;
  }
}

/** Returns undefined when no single edit of the user's entries expresses `cause`. */
export function getCorrectionOffer(
  cause: DifferenceCause,
  format: FigureFormat,
): CorrectionOffer | undefined {
  // A waiver would overstate the drafts while some of the deductible is still to be taken.
  const { deductibleAppliedCents, deductibleRemainingCents } = cause.payout;
  if (cause.kind === 'draftClaim' && deductibleAppliedCents < deductibleRemainingCents) {
    return undefined;
  }

  const offers = listAssumptions(cause).map((assumption) => getAssumptionOffer(assumption, format));
  const [first, second] = offers;
  if (offers.length === 1) return first;
  if (first === undefined || second === undefined) return undefined;
  return { label: 'Correct both', correction: { ...first.correction, ...second.correction } };
}
