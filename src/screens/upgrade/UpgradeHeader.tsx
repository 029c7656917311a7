import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { ReceiptIllustration } from '../../components/ReceiptIllustration';
import { Text } from '../../components/Text';
import type { ProFeature } from '../../domain/pro/proFeature';
import { SPACING } from '../../theme/metrics';

type Heading = { title: string; message: string };

const GENERAL_HEADING: Heading = {
  title: 'Every pet, every claim',
  message: 'Keep your whole history together, on this phone.',
};

const FEATURE_HEADINGS: Record<ProFeature, Heading> = {
  additionalPet: { title: 'Add another pet', message: 'The free version holds one pet.' },
  additionalPolicy: { title: 'Add another policy', message: 'The free version holds one policy.' },
  additionalSentClaim: {
    title: 'Track another claim',
    message: 'The free version holds one sent claim. Drafts are always free.',
  },
  attachments: { title: 'Add photos and PDFs', message: 'Attachments are part of Pro.' },
  policyYear: { title: 'See your policy year', message: 'The year’s totals are part of Pro.' },
  discrepancyHistory: {
    title: 'See how a difference changed',
    message: 'Discrepancy history is part of Pro.',
  },
  appealPacket: { title: 'Make an appeal packet', message: 'The packet is part of Pro.' },
};

/** Names the limit or feature that opened the screen. */
export function UpgradeHeader({
  proFeature,
}: {
  proFeature: ProFeature | undefined;
}): ReactElement {
  const isStacked = useIsStackedLayout();
  const { title, message } = proFeature ? FEATURE_HEADINGS[proFeature] : GENERAL_HEADING;
  return (
    <View style={styles.header}>
      {!isStacked && <ReceiptIllustration icon={Sparkles} size={96} />}
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  title: { marginTop: SPACING.xs },
});
