import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { SectionHeader } from '../../components/SectionHeader';
import { dueItemsAtom } from '../../state/deadlines/deadlineAtoms';
import { DueItemRow } from './DueItemRow';

const INITIAL_ROW_COUNT = 4;
/** The list sits inside Home's own list and is not virtualized, so it grows a page at a time. */
const PAGE_ROW_COUNT = 20;

export function DueItemList(): ReactElement | null {
  const items = useAtomValue(dueItemsAtom);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;

  const nextPageRowCount = Math.min(PAGE_ROW_COUNT, items.length - rowCount);
  const isExpanded = Math.min(rowCount, items.length) > INITIAL_ROW_COUNT;
  return (
    <>
      <SectionHeader
        title="Up next"
        action={
          isExpanded && (
            <Button
              variant="plain"
              isCompact
              label="Show fewer"
              onPress={() => setRowCount(INITIAL_ROW_COUNT)}
            />
          )
        }
      />
      <CardList>
        {items.slice(0, rowCount).map((item) => (
          <DueItemRow key={`${item.kind}-${item.recordId}`} item={item} />
        ))}
        {nextPageRowCount > 0 && (
          <Button
            variant="plain"
            isCompact
            label={`Show ${nextPageRowCount} more`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </CardList>
    </>
  );
}
