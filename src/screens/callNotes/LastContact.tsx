import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useFormatter } from '../../components/hooks/useFormatter';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findLastContact } from '../../domain/call/findLastContact';
import { joinDetails } from '../../domain/format/joinDetails';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { describeEvent } from '../../domain/timeline/describeEvent';
import { SPACING } from '../../theme/metrics';

export function LastContact({ events }: { events: TimelineEvent[] }): ReactElement {
  const formatter = useFormatter();
  const event = findLastContact(events);
  const contact = event && describeEvent(event, formatter);
  return (
    <>
      <SectionHeader title="Last contact" />
      {contact === undefined ? (
        <Card>
          <Text variant="secondary" color="secondaryText">
            No calls yet. Log this one to keep what was said.
          </Text>
        </Card>
      ) : (
        <Card accessible style={styles.card}>
          <Text variant="bodyMedium">{`${contact.title} on ${formatter.formatDate(contact.date)}`}</Text>
          {contact.time || contact.details ? (
            <Text variant="secondary" color="secondaryText">
              {joinDetails(contact.time, contact.details)}
            </Text>
          ) : null}
          {contact.body ? <Text variant="secondary">{contact.body}</Text> : null}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
