import { useAtomValue } from 'jotai/react';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../components/hooks/useFormatter';
import { useIsStackedLayout } from '../../../components/hooks/useIsStackedLayout';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { countDaysBetween } from '../../../domain/dates/calendarDate';
import { describeDueDate } from '../../../domain/deadlines/dueDate';
import { DEADLINE_LABELS } from '../../../domain/deadlines/getClaimDeadline';
import { joinDetails } from '../../../domain/format/joinDetails';
import { claimDeadlineAtom } from '../../../state/deadlines/deadlineAtoms';
import { todayAtom } from '../../../state/today/todayAtom';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';

const WARNING_DAY_COUNT = 14;

function getDeadlineColor(remainingDayCount: number): ColorName {
  if (remainingDayCount < 0) return 'danger';
  return remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'secondaryText';
}

export function DeadlineRow({ claimId }: { claimId: string }): ReactElement | null {
  const { formatShortDate } = useFormatter();
  const isStacked = useIsStackedLayout();
  const today = useAtomValue(todayAtom);
  const deadline = useAtomValue(claimDeadlineAtom(claimId));
  if (deadline === undefined) return null;

  const { kind, dueDate } = deadline;
  const color = getDeadlineColor(countDaysBetween(today, dueDate));
  return (
    <View style={styles.row}>
      {!isStacked && <Icon icon={CalendarClock} color={color} size={16} />}
      <Text
        variant={color === 'secondaryText' ? 'secondary' : 'secondaryStrong'}
        color={color}
        style={styles.text}
      >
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
