import { describeEstimates } from '../../domain/reconciliation/describeEstimates';
import { describeMathSteps } from '../../domain/reconciliation/describeMathSteps';
import type { MathStep } from '../../domain/reconciliation/mathStep';
import { createFigureFormat, type FigureFormat } from '../../domain/reconciliation/figureFormat';
import {
  getPolicyYearIndex,
  getPolicyYearRange,
} from '../../domain/reconciliation/policyYearRange';
import type { CalculationOrder, DeductibleBasis } from '../../domain/records/policy';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';
import { renderEarlierDeductibleUses } from './renderEarlierDeductibleUses';
import { type Fact, renderFacts } from './renderFacts';

const BASIS_PHRASES: Record<DeductibleBasis, string> = {
  policyYear: 'each policy year',
  perCondition: 'per condition, each policy year',
  perConditionLifetime: 'per condition, for life',
};

const ORDER_PHRASES: Record<CalculationOrder, string> = {
  deductibleFirst: 'Deductible, then the rate',
  rateFirst: 'Rate, then the deductible',
};

function formatLimitUse(
  limitCents: number,
  remainingCents: number | undefined,
  { formatCents }: FigureFormat,
): string {
  const usedCents = limitCents - (remainingCents ?? limitCents);
  return usedCents > 0 ? ` (${formatCents(usedCents)} used before this claim)` : '';
}

function listTermFacts(
  { policy, claim, reconciliation }: PacketContent,
  format: FigureFormat,
): Fact[] {
  const { deductibleCents, ratePct, calculationOrder, annualLimitCents, conditionLimit } =
    reconciliation.terms;
  const { annualLimitRemainingCents, conditionLimitRemainingCents } = reconciliation;
  const { formatCents, formatDate } = format;
  const year = getPolicyYearRange(
    policy,
    getPolicyYearIndex(policy.startDate, claim.treatmentDate),
  );
  return [
    [
      'Deductible (excess)',
      `${formatCents(deductibleCents)} ${BASIS_PHRASES[policy.deductibleBasis]}`,
    ],
    ['Reimbursement rate', format.formatRate(ratePct)],
    ['Order applied', ORDER_PHRASES[calculationOrder]],
    ['Policy year', `${formatDate(year.startDate)} – ${formatDate(year.endDate)}`],
    [
      'Annual limit',
      annualLimitCents === undefined
        ? 'None'
        : formatCents(annualLimitCents) +
          formatLimitUse(annualLimitCents, annualLimitRemainingCents, format),
    ],
    [
      'Condition limit',
      conditionLimit &&
        `${formatCents(conditionLimit.amountCents)} ${BASIS_PHRASES[conditionLimit.basis]}` +
          formatLimitUse(conditionLimit.amountCents, conditionLimitRemainingCents, format),
    ],
  ];
}

function renderStep(
  { kind, label, formula, amountCents }: MathStep,
  { formatCents }: FigureFormat,
): Html {
  return html`
    <tbody class="${(kind === 'expected' || kind === 'difference') && 'total'}">
      <tr>
        <td class="narrow">${label}</td>
        <td class="secondary">${formula}</td>
        <td class="amount">${amountCents === undefined ? '–' : formatCents(amountCents)}</td>
      </tr>
    </tbody>
  `;
}

export function renderMath(content: PacketContent): Html {
  const { reconciliation, policy, formatter } = content;
  const format = createFigureFormat(formatter, policy.currency);
  // Without events, the paid step names no payment, so one that is left out stays unnamed.
  const steps = describeMathSteps(reconciliation, format);
  const estimates = describeEstimates(reconciliation, format).map(
    ({ title, formula, summary }) =>
      html`<div class="unbroken">
        <h3>${title}</h3>
        <p>${formula}</p>
        <p class="secondary">${summary}</p>
      </div>`,
  );
  return html`
    <section class="unbroken">
      <h2>Calculation</h2>
      <p class="secondary">
        The policy terms on the treatment date, as the owner entered them. These figures are not a
        coverage decision.
      </p>
      ${renderFacts(listTermFacts(content, format))}
      <h3>From the bill to the payment</h3>
      <table class="headless">
        ${steps.map((step) => renderStep(step, format))}
      </table>
    </section>
    ${estimates} ${renderEarlierDeductibleUses(content, format)}
  `;
}
