import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { CLAIM_STATUS_LABELS } from '../domain/format/labels';
import type { ClaimStatus } from '../domain/records/claim';
import { Badge, type BadgeProps } from './Badge';

export const CLAIM_STATUS_STYLES: Record<ClaimStatus, Pick<BadgeProps, 'icon' | 'tone'>> = {
  draft: { icon: Pencil, tone: 'neutral' },
  submitted: { icon: Send, tone: 'info' },
  pending: { icon: Clock, tone: 'warning' },
  paid: { icon: CircleCheck, tone: 'accent' },
  denied: { icon: CircleX, tone: 'danger' },
  appealed: { icon: Undo2, tone: 'appeal' },
};

type ClaimStatusBadgeProps = Pick<BadgeProps, 'trailingIcon'> & { status: ClaimStatus };

export function ClaimStatusBadge({ status, trailingIcon }: ClaimStatusBadgeProps): ReactElement {
  return (
    <Badge
      {...CLAIM_STATUS_STYLES[status]}
      label={CLAIM_STATUS_LABELS[status]}
      trailingIcon={trailingIcon}
    />
  );
}
