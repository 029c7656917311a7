import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CLAIM_STATUS_STYLES } from '../../../components/ClaimStatusBadge';
import { IconTile } from '../../../components/IconTile';
import type { TimelineEvent, UserEventType } from '../../../domain/records/timelineEvent';
import { SPACING } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';
import { useTheme } from '../../../theme/useTheme';

type MarkerStyle = { icon: LucideIcon; tone: Tone };

const EVENT_STYLES: Record<UserEventType, MarkerStyle> = {
  call: { icon: Phone, tone: 'info' },
  decision: { icon: Scale, tone: 'appeal' },
  payment: { icon: Banknote, tone: 'accent' },
  followUp: { icon: CalendarClock, tone: 'warning' },
  note: { icon: StickyNote, tone: 'neutral' },
};

function getMarkerStyle({ type, nextStatus = 'draft', done }: TimelineEvent): MarkerStyle {
  if (type === 'statusChange') return CLAIM_STATUS_STYLES[nextStatus];
  if (type === 'followUp' && done) return { ...EVENT_STYLES.followUp, tone: 'neutral' };
  return EVENT_STYLES[type];
}

type TimelineMarkerProps = { event: TimelineEvent; hasConnector: boolean };

/** The event's icon, and the line that leads down to the next event. */
export function TimelineMarker({ event, hasConnector }: TimelineMarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <IconTile {...getMarkerStyle(event)} />
      {hasConnector && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, borderRadius: 1, marginVertical: SPACING.xs },
});
