import { joinDetails } from '../../domain/format/joinDetails';
import type { FigureFormat } from '../../domain/reconciliation/figureFormat';
import type { Claim } from '../../domain/records/claim';
import type { PacketContent } from '../packetContent';
import { html, type Html } from './html';
import { type AmountRow, renderAmountRow } from './renderAmountRow';

/** A draft has no date here, because the insurer has not been told about that treatment. */
function describeClaim(claim: Claim, { formatDate }: FigureFormat): string {
  if (claim.status === 'draft') return 'A claim that is not submitted yet';
  return joinDetails(
    `Treatment on ${formatDate(claim.treatmentDate)}`,
    claim.insurerClaimNo && `Claim ${claim.insurerClaimNo}`,
  );
}

/** An override replaces everything before it, so the rows start at the latest one. */
function listRows(content: PacketContent, format: FigureFormat): AmountRow[] {
  const { terms, deductibleRemainingCents } = content.reconciliation;
  let rows: AmountRow[] = [{ label: 'In the policy terms', amountCents: terms.deductibleCents }];
  for (const { claim, deductibleAppliedCents } of content.earlierDeductibleUses) {
    const overrideCents = claim.deductibleRemainingOverrideCents;
    if (overrideCents !== undefined) {
      rows = [
        { label: 'Left at an earlier claim, as entered by the owner', amountCents: overrideCents },
      ];
    }
    if (deductibleAppliedCents > 0) {
      rows.push({ label: describeClaim(claim, format), amountCents: -deductibleAppliedCents });
    }
  }

  const sumCents = rows.reduce((totalCents, row) => totalCents + row.amountCents, 0);
  if (sumCents !== deductibleRemainingCents) {
    rows.push({
      label: 'Change of policy terms',
      amountCents: deductibleRemainingCents - sumCents,
    });
  }
  return [
    ...rows,
    { label: 'Left before this claim', amountCents: deductibleRemainingCents, isTotal: true },
  ];
}

/** Renders nothing when no earlier claim affects the deductible of this one. */
export function renderEarlierDeductibleUses(
  content: PacketContent,
  format: FigureFormat,
): Html | undefined {
  const { claim, earlierDeductibleUses } = content;
  const isOverridden = claim.deductibleRemainingOverrideCents !== undefined;
  if (earlierDeductibleUses.length === 0 || isOverridden || claim.isDeductibleWaived) {
    return undefined;
  }
  return html`<h3>The deductible before this claim</h3>
    <table class="headless">
      ${listRows(content, format).map((row) => renderAmountRow(row, format.formatCents))}
    </table>`;
}
