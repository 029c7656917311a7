import { formatCount } from '../../format/formatCount';
import { getClaimTitle } from '../../format/labels';
import type { InvoiceLine } from '../../records/invoiceLine';
import type { FigureFormat } from '../figureFormat';
import { formatPayoutFormula } from '../formatPayoutFormula';
import type { Reconciliation } from '../reconciliation';
import { type Assumption, type DifferenceCause, listAssumptions } from './differenceCause';

export type CauseDescription = {
  title: string;
  formula: string;
  /** Further sentences, or an empty string. */
  detail: string;
  /** What to ask on the call. */
  question: string;
};

/** `clause` completes "The payment matches". */
type Wording = { clause: string; question: string; detail?: string };

const MAX_NAMED_LINE_COUNT = 3;

function describeLineChoice(lines: InvoiceLine[], predicate: string, reasonQuery: string): Wording {
  const names = lines.slice(0, MAX_NAMED_LINE_COUNT).map((line) => `“${line.description}”`);
  if (lines.length > names.length) names.push(formatCount(lines.length - names.length, 'other'));
  const choice = names.join(' or ');
  const question = `Was ${choice} ${predicate}${reasonQuery}?`;
  if (lines.length === 1) return { clause: `${choice} being ${predicate}`, question };
  return { clause: `one line being ${predicate}`, detail: `It could be ${choice}.`, question };
}

function describeAssumption(
  assumption: Assumption,
  { terms, deductibleRemainingCents, diffCents }: Reconciliation,
  { formatCents, formatRate, formatDate }: FigureFormat,
): Wording {
  switch (assumption.kind) {
    case 'calculationOrder':
      return {
        clause:
          assumption.calculationOrder === 'rateFirst'
            ? 'the rate applied before the deductible'
            : 'the deductible applied before the rate',
        question: 'Does my plan apply the rate or the deductible first?',
      };
    case 'draftClaim':
      return {
        clause: `your unsent ${assumption.draftClaims.length === 1 ? 'draft' : 'drafts'} using none of the deductible`,
        detail: 'Your figures count drafts, which the insurer has not seen.',
        question: 'How much of my deductible was left before this claim?',
      };
    case 'offsetByOtherClaim': {
      const date = formatDate(assumption.otherClaim.treatmentDate);
      const difference = `${formatCents(Math.abs(diffCents))} ${diffCents < 0 ? 'more' : 'less'}`;
      return {
        clause: 'an opposite difference on another claim',
        detail: `${getClaimTitle(assumption.otherClaim)} (${date}) was paid ${difference} than expected.`,
        question: `Was this claim settled together with my claim from ${date}?`,
      };
    }
    case 'deductibleAppliedAgain': {
      const part = deductibleRemainingCents === 0 ? 'none' : formatCents(deductibleRemainingCents);
      return {
        clause: `the full ${formatCents(assumption.deductibleCents)} deductible being taken`,
        detail: `By your entries, ${part} of it was left.`,
        question: 'Which earlier claims counted toward my deductible?',
      };
    }
    case 'deductibleAlreadyMet':
      return {
        clause: 'no deductible being taken',
        question: 'Was my deductible already met before this claim?',
      };
    case 'secondDeductible': {
      const { firstDeductibleCents } = assumption;
      const sum = formatCents(firstDeductibleCents + terms.deductibleCents);
      return {
        clause: 'two deductibles being taken',
        detail: `Together: ${formatCents(firstDeductibleCents)} + ${formatCents(terms.deductibleCents)} = ${sum}.`,
        question: 'Was this claim split into two conditions or two policy years?',
      };
    }
    case 'differentRate':
      return {
        clause: `a rate of ${formatRate(assumption.ratePct)}`,
        question: 'Which reimbursement rate was used for this claim?',
      };
    case 'linesExcluded':
      return describeLineChoice(assumption.lines, 'left out', ', and if so, why');
    case 'linesIncluded':
      if (assumption.decision === 'denied') {
        return describeLineChoice(assumption.lines, 'covered', ' after all');
      }
      return {
        clause: `the pending ${assumption.lines.length === 1 ? 'line' : 'lines'} being covered`,
        question: 'Which invoice lines does this payment include?',
      };
    case 'rounding':
      return {
        clause: 'the expected amount, rounded',
        question: 'Are payments rounded to a whole amount?',
      };
  }
}

function formatCauseFormula(
  cause: DifferenceCause,
  { expectedCents, paidCents, diffCents }: Reconciliation,
  format: FigureFormat,
): string {
  const expected = format.formatCents(expectedCents);
  const paid = format.formatCents(paidCents);
  if (cause.kind === 'rounding') return `${expected} rounds to ${paid}`;
  if (cause.kind === 'offsetByOtherClaim') {
    const offset = format.formatCents(Math.abs(diffCents));
    return `${expected} ${diffCents < 0 ? '−' : '+'} ${offset} = ${paid}`;
  }
  return formatPayoutFormula(cause.payout, format);
}

export function describeCause(
  cause: DifferenceCause,
  reconciliation: Reconciliation,
  format: FigureFormat,
): CauseDescription {
  const wordings = listAssumptions(cause).map((assumption) =>
    describeAssumption(assumption, reconciliation, format),
  );
  const details = wordings.flatMap((wording) => wording.detail ?? []);
  if (cause.isTentative) {
    details.push('Most lines are round amounts, so this may be a coincidence.');
  }
  return {
    title: `The payment matches ${wordings.map((wording) => wording.clause).join(', with ')}`,
    formula: formatCauseFormula(cause, reconciliation, format),
    detail: details.join(' '),
    question: wordings.map((wording) => wording.question).join(' '),
  };
}
