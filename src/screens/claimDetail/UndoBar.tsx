import { useAtom } from 'jotai/react';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { type UndoOffer, undoOfferAtom } from './undoOfferAtom';

export function UndoBar(): ReactElement | null {
  const { colors } = useTheme();
  const feedback = useCommandFeedback();
  const [offer, setOffer] = useAtom(undoOfferAtom);
  useAnnouncement(offer?.message);
  if (offer === undefined) return null;

  function acceptOffer({ undoAction }: UndoOffer): void {
    const result = undoAction();
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess();
    setOffer(undefined);
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.muted }]}>
      <Text variant="secondary" style={styles.message}>
        {offer.message}
      </Text>
      <Button variant="plain" label="Undo" isCompact onPress={() => acceptOffer(offer)} />
      <IconButton
        icon={X}
        label="Dismiss"
        color="secondaryText"
        size={18}
        onPress={() => setOffer(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1 },
});
