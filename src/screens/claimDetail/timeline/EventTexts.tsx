import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../components/hooks/useFormatter';
import { MoneyText } from '../../../components/MoneyText';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { describeDueState, isOverdue } from '../../../domain/deadlines/dueDate';
import { joinDetails } from '../../../domain/format/joinDetails';
import type { TimelineEvent } from '../../../domain/records/timelineEvent';
import { describeEvent } from '../../../domain/timeline/describeEvent';
import { todayAtom } from '../../../state/today/todayAtom';
import { SPACING } from '../../../theme/metrics';

/** The editor shows the whole text of a longer event. */
const MAX_LINE_COUNTS = { title: 4, body: 12 };

export function EventTexts({
  event,
  currency,
}: {
  event: TimelineEvent;
  currency: string;
}): ReactElement {
  const formatter = useFormatter();
  const today = useAtomValue(todayAtom);
  const { title, date, time, details, body, amountCents } = describeEvent(event, formatter);
  const dateText = formatter.formatShortDate(date, today);
  const isFollowUp = event.type === 'followUp';
  const dueText = event.dueDate !== undefined && !event.done && (
    <Text variant="secondaryStrong" color={isOverdue(event, today) ? 'danger' : 'warning'}>
      {describeDueState(event.dueDate, today)}
    </Text>
  );
  const doneText = event.done ? 'Done' : undefined;
  const amount = amountCents !== undefined && (
    <MoneyText amountCents={amountCents} currency={currency} color="accent" hasPlusSign />
  );

  return (
    <>
      <SplitRow alignItems="flex-start" trailing={amount}>
        <Text
          variant="bodyStrong"
          color={isFollowUp && event.done ? 'secondaryText' : 'text'}
          numberOfLines={MAX_LINE_COUNTS.title}
        >
          {title}
        </Text>
      </SplitRow>
      <Text variant="secondary" color="secondaryText">
        {isFollowUp && dueText ? (
          <>
            {dueText}
            {` · ${details}`}
          </>
        ) : (
          joinDetails(time ? `${dateText}, ${time}` : dateText, details, doneText)
        )}
      </Text>
      {body !== undefined && (
        <Text variant="secondary" numberOfLines={MAX_LINE_COUNTS.body} style={styles.spaced}>
          {body}
        </Text>
      )}
      {!isFollowUp && dueText && (
        <Text variant="secondary" color="secondaryText" style={styles.spaced}>
          {dueText} · Follow-up
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: SPACING.xs } });
