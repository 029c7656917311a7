import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { useIsStackedLayout } from '../../../components/hooks/useIsStackedLayout';
import { Touchable } from '../../../components/Touchable';
import type { TimelineEvent } from '../../../domain/records/timelineEvent';
import { getEventTitle } from '../../../domain/timeline/describeEvent';
import { isTaskEvent } from '../../../domain/timeline/isTaskEvent';
import type { Route } from '../../../navigation/routes';
import { useNavigation } from '../../../navigation/useNavigation';
import { setEventDone } from '../../../state/timeline/setEventDone';
import { SPACING } from '../../../theme/metrics';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';
import { EventTexts } from './EventTexts';
import { TimelineMarker } from './TimelineMarker';

type TimelineRowProps = {
  event: TimelineEvent;
  currency: string;
  isFirst: boolean;
  isLast: boolean;
  isLatestStatusChange: boolean;
};

/** A status change cannot be edited. The latest one opens the picker, which can undo it. */
function getEventRoute({ event, isLatestStatusChange }: TimelineRowProps): Route | undefined {
  const { id: eventId, claimId } = event;
  if (event.type !== 'statusChange') return { name: 'eventEditor', claimId, eventId };
  return isLatestStatusChange ? { name: 'statusPicker', claimId } : undefined;
}

export function TimelineRow(props: TimelineRowProps): ReactElement {
  const { event, currency, isFirst, isLast } = props;
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const route = getEventRoute(props);

  function changeDone(isDone: boolean): void {
    feedback.reportResult(setEventDone(context, event.id, isDone));
  }

  const content = (
    <>
      {!isStacked && <TimelineMarker event={event} hasConnector={!isLast} />}
      <View style={[styles.texts, isLast && styles.lastTexts]}>
        <EventTexts event={event} currency={currency} />
      </View>
    </>
  );
  return (
    <View style={[styles.row, isFirst && styles.firstRow]}>
      {route === undefined ? (
        <View accessible style={styles.content}>
          {content}
        </View>
      ) : (
        <Touchable onPress={() => navigation.openRoute(route)} style={styles.content}>
          {content}
        </Touchable>
      )}
      {isTaskEvent(event) && (
        <View style={styles.checkbox}>
          <Checkbox
            label={`Done: ${getEventTitle(event)}`}
            isChecked={event.done}
            onChange={changeDone}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  firstRow: { paddingTop: 14 },
  content: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, marginTop: -2, paddingBottom: 18 },
  lastTexts: { paddingBottom: SPACING.md },
  checkbox: { marginTop: -3, marginRight: -10 },
});
