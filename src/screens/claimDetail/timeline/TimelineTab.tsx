import { useAtomValue } from 'jotai/react';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { findLatestStatusChange } from '../../../domain/status/statusHistory';
import { sortEventsForTimeline } from '../../../domain/timeline/sortEvents';
import { useNavigation } from '../../../navigation/useNavigation';
import { claimBundleAtom } from '../../../state/records/reconciliationAtoms';
import { ClaimTabList } from '../ClaimTabLayout';
import { TimelineRow } from './TimelineRow';

export function TimelineTab({ claimId }: { claimId: string }): ReactElement | null {
  const navigation = useNavigation();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const events = sortEventsForTimeline(bundle.events);
  const latestStatusChange = findLatestStatusChange(events);
  return (
    <ClaimTabList
      itemLayout="plainCard"
      items={events}
      getItemKey={(event) => event.id}
      renderItem={(event, index) => (
        <TimelineRow
          event={event}
          currency={bundle.policy.currency}
          isFirst={index === 0}
          isLast={index === events.length - 1}
          isLatestStatusChange={event === latestStatusChange}
        />
      )}
      afterItems={
        events.length === 0 && (
          <EmptyState
            icon={Phone}
            title="Nothing logged yet"
            message="Keep a dated record of calls, decisions and payments, and of what to follow up on."
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label="Add event"
          onPress={() => navigation.openRoute({ name: 'eventEditor', claimId })}
        />
      }
    />
  );
}
