import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { addCalendarDays, type CalendarDate } from '../../domain/dates/calendarDate';
import { todayAtom } from '../../state/today/todayAtom';

const FOLLOW_UP_OPTIONS = [
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
];

export function FollowUpChips({
  onSelect,
}: {
  onSelect: (date: CalendarDate) => void;
}): ReactElement {
  const today = useAtomValue(todayAtom);
  return (
    <ChipRow>
      {FOLLOW_UP_OPTIONS.map(({ label, dayCount }) => (
        <Chip
          key={label}
          label={label}
          onPress={() => onSelect(addCalendarDays(today, dayCount))}
        />
      ))}
    </ChipRow>
  );
}
