import { useAtomValue } from 'jotai/react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Checkbox } from '../../../components/Checkbox';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WrapRow } from '../../../components/WrapRow';
import { describeDueState, isOverdue } from '../../../domain/deadlines/dueDate';
import { listAttachments } from '../../../domain/evidence/evidenceAttachments';
import type { EvidenceItem, EvidenceOwner } from '../../../domain/records/evidenceItem';
import { useNavigation } from '../../../navigation/useNavigation';
import { setEvidenceItemDone } from '../../../state/evidence/setEvidenceItemDone';
import { todayAtom } from '../../../state/today/todayAtom';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/metrics';
import { AttachmentThumbnail } from '../../attachments/AttachmentThumbnail';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';

const OWNER_PHRASES: Record<EvidenceOwner, string> = {
  me: 'From you',
  clinic: 'From the clinic',
  insurer: 'From the insurer',
  other: 'From someone else',
};

const MAX_THUMBNAIL_COUNT = 4;

export const EvidenceRow = memo(function EvidenceRow({
  item,
}: {
  item: EvidenceItem;
}): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const today = useAtomValue(todayAtom);
  const attachments = listAttachments(item);
  const isItemOverdue = isOverdue(item, today);

  function setDone(isDone: boolean): void {
    feedback.reportResult(setEvidenceItemDone(context, item.id, isDone));
  }

  return (
    <View style={styles.row}>
      <Checkbox label={`Done: ${item.title}`} isChecked={item.done} onChange={setDone} />
      <View style={styles.content}>
        <Touchable
          onPress={() =>
            navigation.openRoute({
              name: 'evidenceEditor',
              claimId: item.claimId,
              evidenceItemId: item.id,
            })
          }
          style={styles.details}
        >
          <Text variant="bodyMedium" color={isItemOverdue ? 'danger' : 'text'}>
            {item.title}
          </Text>
          <WrapRow>
            <Text variant="secondary" color="secondaryText">
              {OWNER_PHRASES[item.owner]}
            </Text>
            {!item.done && item.dueDate !== undefined && (
              <Badge
                icon={isItemOverdue ? TriangleAlert : CalendarClock}
                tone={isItemOverdue ? 'danger' : 'warning'}
                label={describeDueState(item.dueDate, today)}
              />
            )}
          </WrapRow>
          {item.notes !== undefined && (
            <Text variant="secondary" numberOfLines={3}>
              {item.notes}
            </Text>
          )}
        </Touchable>
        {attachments.length > 0 && (
          <WrapRow>
            {attachments.slice(0, MAX_THUMBNAIL_COUNT).map((attachment) => (
              <AttachmentThumbnail key={attachment.uri} attachment={attachment} />
            ))}
            {attachments.length > MAX_THUMBNAIL_COUNT && (
              <Text variant="secondaryStrong" color="secondaryText">
                +{attachments.length - MAX_THUMBNAIL_COUNT} more
              </Text>
            )}
          </WrapRow>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The checkbox's target is wider than its mark, which lines up with the card's padding.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    marginLeft: (24 - MIN_TARGET_SIZE) / 2,
    paddingTop: 2,
    paddingBottom: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.sm },
  details: { gap: 3, paddingTop: (MIN_TARGET_SIZE - 22) / 2 },
});
