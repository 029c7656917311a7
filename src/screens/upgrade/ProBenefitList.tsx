import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';

const BENEFITS: { icon: LucideIcon; tone: Tone; title: string; subtitle: string }[] = [
  {
    icon: PawPrint,
    tone: 'accent',
    title: 'No limits',
    subtitle: 'All your pets, policies and claims',
  },
  {
    icon: FileText,
    tone: 'appeal',
    title: 'Appeal packet',
    subtitle: 'Your records as one PDF to send',
  },
  {
    icon: Paperclip,
    tone: 'info',
    title: 'Photos and PDFs',
    subtitle: 'Kept with each claim’s evidence',
  },
  {
    icon: ChartColumn,
    tone: 'warning',
    title: 'Policy year',
    subtitle: 'Deductible, limit and payments',
  },
  {
    icon: History,
    tone: 'danger',
    title: 'Discrepancy history',
    subtitle: 'Each difference, before and after',
  },
];

export function ProBenefitList(): ReactElement {
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <View key={benefit.title} style={styles.row}>
          <ListRow {...benefit} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which is sized for a touch target.
  row: { marginVertical: -SPACING.md },
});
