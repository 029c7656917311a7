import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../components/hooks/useFormatter';
import { Text } from '../../../components/Text';
import { countDaysBetween } from '../../../domain/dates/calendarDate';
import { describeDueDate } from '../../../domain/deadlines/dueDate';
import { DEADLINE_LABELS } from '../../../domain/deadlines/getClaimDeadline';
import { MISSED_DEADLINE_RETENTION_DAYS } from '../../../domain/deadlines/listDueItems';
import { joinDetails } from '../../../domain/format/joinDetails';
import { claimDeadlineAtom } from '../../../state/deadlines/deadlineAtoms';
import { todayAtom } from '../../../state/today/todayAtom';
import type { ColorName } from '../../../theme/colors';

const WARNING_DAY_COUNT = 14;

function getDeadlineColor(remainingDayCount: number): ColorName {
  if (remainingDayCount < 0) return 'danger';
  return remainingDayCount <= WARNING_DAY_COUNT ? 'warning' : 'text';
}

export function DeadlineText({ claimId }: { claimId: string }): ReactElement | null {
  const { formatShortDate } = useFormatter();
  const today = useAtomValue(todayAtom);
  const deadline = useAtomValue(claimDeadlineAtom(claimId));
  if (deadline === undefined) return null;

  const { kind, dueDate } = deadline;
  const remainingDayCount = countDaysBetween(today, dueDate);
  const isLongPast = remainingDayCount < -MISSED_DEADLINE_RETENTION_DAYS;
  const dateText = formatShortDate(dueDate, today);
  return (
    <View accessible style={styles.container}>
      <Text variant="caption" color="secondaryText">
        {DEADLINE_LABELS[kind]}
      </Text>
      {isLongPast ? (
        <Text variant="secondary" color="secondaryText">
          {`Passed on ${dateText}`}
        </Text>
      ) : (
        <Text variant="secondaryStrong" color={getDeadlineColor(remainingDayCount)}>
          {joinDetails(dateText, describeDueDate(dueDate, today))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
