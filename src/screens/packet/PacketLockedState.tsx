import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { ProLockedState } from '../common/ProLockedState';

const BENEFITS = [
  'A first page with your cover note and the amounts in question',
  'Every invoice line, the math and the timeline',
  'Your photos and PDFs as numbered exhibits',
];

export function PacketLockedState(): ReactElement {
  return (
    <ProLockedState
      icon={FileText}
      title="This claim as one PDF"
      message="For your insurer or an ombudsman."
      benefits={BENEFITS}
    />
  );
}
