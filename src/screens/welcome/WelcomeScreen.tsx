import Equal from 'lucide-react-native/icons/equal';
import Lock from 'lucide-react-native/icons/lock';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ReceiptIllustration } from '../../components/ReceiptIllustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { APP_DISCLAIMER } from '../../domain/format/disclaimers';
import { acceptDisclaimer } from '../../state/disclaimer/acceptDisclaimer';
import { SPACING } from '../../theme/metrics';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { ReadOnlyNotice } from '../home/ReadOnlyNotice';

const MIN_TALL_SCREEN_HEIGHT = 780;

export function WelcomeScreen(): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const isTallScreen = useSafeAreaFrame().height >= MIN_TALL_SCREEN_HEIGHT;
  const isCompact = useIsStackedLayout() || !isTallScreen;

  function confirmDisclaimer(): void {
    const result = acceptDisclaimer(context);
    if (!result.ok) feedback.reportFailure(result);
  }

  const disclaimer = <Notice message={APP_DISCLAIMER} />;
  return (
    <Screen footer={<Button label="I understand" onPress={confirmDisclaimer} />}>
      <ReadOnlyNotice />
      <View style={styles.hero}>
        <ReceiptIllustration icon={PawPrint} size={isCompact ? 104 : 190} hasCheckMark />
        <Text variant={isCompact ? 'heading' : 'title'} role="heading" align="center">
          {'See where your\nclaim money went'}
        </Text>
      </View>
      {/* The disclaimer comes first where both do not fit, so that it shows without scrolling. */}
      {isCompact && disclaimer}
      <View style={styles.benefits}>
        <ListRow
          icon={Equal}
          title="Every step of the math"
          subtitle="From the invoice to the payment."
        />
        <ListRow
          icon={Phone}
          tone="info"
          title="Ready for the call"
          subtitle="Dates, notes and evidence in one record."
        />
        <ListRow
          icon={Lock}
          tone="appeal"
          title="Stays on this phone"
          subtitle="No account, no tracking, no cloud."
        />
      </View>
      {!isCompact && disclaimer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  benefits: { paddingHorizontal: SPACING.sm },
});
