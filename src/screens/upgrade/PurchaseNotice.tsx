import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { PurchaseStatus } from '../../state/purchases/purchaseStatus';
import { PURCHASE_MESSAGES } from './purchaseMessages';

export function PurchaseNotice({
  status,
}: {
  status: PurchaseStatus | undefined;
}): ReactElement | null {
  if (status === undefined || status === 'owned') return null;
  const message = PURCHASE_MESSAGES[status];
  const resultIcon = message.tone === 'danger' ? TriangleAlert : Info;
  return <Notice isAnnounced icon={status === 'pending' ? Clock : resultIcon} {...message} />;
}
