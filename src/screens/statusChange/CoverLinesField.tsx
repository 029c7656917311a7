import type { ReactElement } from 'react';

import { SwitchField } from '../../components/form/SwitchField';
import { useFormatter } from '../../components/hooks/useFormatter';
import { formatCount } from '../../domain/format/formatCount';
import { estimateLinesCovered } from '../../domain/reconciliation/estimates';
import { type CoverableLines, findCoverableLines } from '../../domain/status/applyStatusToLines';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import type { StatusChangeForm } from './statusChangeForm';

const LINE_NOUNS: Record<CoverableLines['kind'], string> = {
  disputed: 'questioned line',
  denied: 'denied line',
  pending: 'pending line',
};

type CoverLinesFieldProps = { form: StatusChangeForm; bundle: ClaimBundle };

export function CoverLinesField({ form, bundle }: CoverLinesFieldProps): ReactElement | null {
  const { formatMoney } = useFormatter();
  const { claim, policy, reconciliation } = bundle;
  const { kind, lines } = findCoverableLines(bundle.lines, claim.status);
  const estimate = estimateLinesCovered(reconciliation, lines);
  // An allowed total replaces the decisions of the lines, so covering them would change nothing.
  if (estimate === undefined || claim.allowedTotalOverrideCents !== undefined) return null;

  const hint = `The expected amount would then be ${formatMoney(estimate.expectedCents, policy.currency)}.`;
  return (
    <SwitchField
      form={form}
      name="shouldCoverLines"
      label={`Mark ${formatCount(lines.length, LINE_NOUNS[kind])} covered`}
      hint={kind === 'pending' ? hint : `${hint} The first decision stays on the timeline.`}
    />
  );
}
