import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';

export function ProBenefitList(): ReactElement {
  return (
    <CardList>
      <ListRow icon={PawPrint} title="No limits" subtitle="All your pets, policies and claims" />
      <ListRow
        icon={FileText}
        tone="appeal"
        title="Appeal packet"
        subtitle="Your records as one PDF to send"
      />
      <ListRow
        icon={Paperclip}
        tone="info"
        title="Photos and PDFs"
        subtitle="Kept with each claim’s evidence"
      />
      <ListRow
        icon={ChartColumn}
        tone="warning"
        title="Policy year"
        subtitle="Deductible, limit and payments"
      />
      <ListRow
        icon={History}
        tone="danger"
        title="Discrepancy history"
        subtitle="Each difference, before and after"
      />
    </CardList>
  );
}
