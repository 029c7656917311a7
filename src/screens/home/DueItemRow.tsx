import { useAtomValue } from 'jotai/react';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { describeDueDate } from '../../domain/deadlines/dueDate';
import type { DueItem, DueItemKind } from '../../domain/deadlines/listDueItems';
import { joinDetails } from '../../domain/format/joinDetails';
import { getClaimTitle } from '../../domain/format/labels';
import type { ClaimTab } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import type { Tone } from '../../theme/tones';

const KIND_OPTIONS: Record<DueItemKind, { icon: LucideIcon; tone: Tone; tab: ClaimTab }> = {
  filingDeadline: { icon: CalendarClock, tone: 'warning', tab: 'lines' },
  appealDeadline: { icon: CalendarClock, tone: 'warning', tab: 'math' },
  followUp: { icon: Phone, tone: 'info', tab: 'timeline' },
  evidence: { icon: Paperclip, tone: 'appeal', tab: 'evidence' },
};

export function DueItemRow({ item }: { item: DueItem }): ReactElement | null {
  const { claimId, dueDate } = item;
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const today = useAtomValue(todayAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const { icon, tone, tab } = KIND_OPTIONS[item.kind];
  const isPastDue = dueDate < today;
  return (
    <ListRow
      icon={icon}
      tone={isPastDue ? 'danger' : tone}
      title={item.title}
      maxLineCount={isStacked ? 4 : 2}
      subtitle={
        <>
          <Text
            variant={dueDate <= today ? 'secondaryStrong' : 'secondary'}
            color={isPastDue ? 'danger' : 'secondaryText'}
          >
            {describeDueDate(dueDate, today)}
          </Text>
          {` · ${joinDetails(bundle.pet.name, getClaimTitle(bundle.claim))}`}
        </>
      }
      onPress={() => navigation.openRoute({ name: 'claimDetail', claimId, initialTab: tab })}
    />
  );
}
