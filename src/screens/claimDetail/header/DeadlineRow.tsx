import { useAtomValue } from 'jotai/react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../components/hooks/useFormatter';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { describeDueDate } from '../../../domain/deadlines/dueDate';
import { DEADLINE_LABELS } from '../../../domain/deadlines/getClaimDeadline';
import { joinDetails } from '../../../domain/format/joinDetails';
import { claimDeadlineAtom } from '../../../state/deadlines/deadlineAtoms';
import { todayAtom } from '../../../state/today/todayAtom';
import { SPACING } from '../../../theme/metrics';

export function DeadlineRow({ claimId }: { claimId: string }): ReactElement | null {
  const { formatShortDate } = useFormatter();
  const today = useAtomValue(todayAtom);
  const deadline = useAtomValue(claimDeadlineAtom(claimId));
  if (deadline === undefined) return null;

  const { kind, dueDate } = deadline;
  const color = dueDate < today ? 'danger' : 'warning';
  return (
    <View style={styles.row}>
      <Icon icon={CalendarClock} color={color} size={16} />
      <Text variant="secondaryStrong" color={color} style={styles.text}>
        {joinDetails(
          `${DEADLINE_LABELS[kind]}: ${formatShortDate(dueDate, today)}`,
          describeDueDate(dueDate, today),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  text: { flex: 1 },
});
