import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '../../../components/Badge';
import { WrapRow } from '../../../components/WrapRow';
import { getDecisionLabel } from '../../../domain/lines/getDecisionLabel';
import { isDiscountLine, isDisputedLine } from '../../../domain/reconciliation/lineTotals';
import type { InvoiceLine, LineDecision } from '../../../domain/records/invoiceLine';

type LineBadgesProps = { line: InvoiceLine; hasAllowedTotalOverride: boolean };

const DECISION_STYLES: Record<LineDecision, Pick<BadgeProps, 'icon' | 'tone'>> = {
  pending: { icon: Clock, tone: 'warning' },
  covered: { icon: Check, tone: 'accent' },
  partial: { icon: CircleMinus, tone: 'warning' },
  denied: { icon: X, tone: 'danger' },
};

function getDecisionBadge({ line, hasAllowedTotalOverride }: LineBadgesProps): BadgeProps {
  const label = getDecisionLabel(line, hasAllowedTotalOverride);
  if (isDiscountLine(line)) return { icon: Tag, tone: 'neutral', label };
  if (line.decision === 'pending' && hasAllowedTotalOverride) {
    return { icon: CircleDashed, tone: 'neutral', label };
  }
  return { ...DECISION_STYLES[line.decision], label };
}

export function LineBadges(props: LineBadgesProps): ReactElement {
  return (
    <WrapRow>
      <Badge {...getDecisionBadge(props)} />
      {isDisputedLine(props.line) && <Badge icon={Flag} tone="appeal" label="Questioned" />}
    </WrapRow>
  );
}
