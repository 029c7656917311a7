import { useAtomValue } from 'jotai/react';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { isOverdue } from '../../../domain/deadlines/dueDate';
import type { EvidenceItem } from '../../../domain/records/evidenceItem';
import { useNavigation } from '../../../navigation/useNavigation';
import { claimEvidenceAtom } from '../../../state/records/recordAtoms';
import { todayAtom } from '../../../state/today/todayAtom';
import { ClaimTabList } from '../ClaimTabLayout';
import { EvidenceRow } from './EvidenceRow';
import { EvidenceSuggestions } from './EvidenceSuggestions';

function EvidenceProgress({
  evidenceItems,
}: {
  evidenceItems: readonly EvidenceItem[];
}): ReactElement {
  const today = useAtomValue(todayAtom);
  const doneCount = evidenceItems.filter(({ done }) => done).length;
  const overdueCount = evidenceItems.filter((item) => isOverdue(item, today)).length;
  const label = `${doneCount} of ${evidenceItems.length} collected`;
  return (
    <Card>
      <SplitRow
        trailing={
          overdueCount > 0 && (
            <Text variant="secondaryStrong" color="danger">
              {overdueCount} overdue
            </Text>
          )
        }
      >
        <Text variant="bodyStrong">{label}</Text>
      </SplitRow>
      <ProgressBar label={label} fraction={doneCount / evidenceItems.length} />
    </Card>
  );
}

export function EvidenceTab({ claimId }: { claimId: string }): ReactElement {
  const navigation = useNavigation();
  const evidenceItems = useAtomValue(claimEvidenceAtom(claimId));
  const isEmpty = evidenceItems.length === 0;
  return (
    <ClaimTabList
      items={evidenceItems}
      getItemKey={(item) => item.id}
      renderItem={(item) => <EvidenceRow item={item} />}
      beforeItems={!isEmpty && <EvidenceProgress evidenceItems={evidenceItems} />}
      afterItems={
        <>
          {isEmpty && (
            <EmptyState
              icon={Paperclip}
              title="No evidence yet"
              message="List the documents for this claim, who has them and when they are due."
            />
          )}
          <EvidenceSuggestions claimId={claimId} evidenceItems={evidenceItems} />
        </>
      }
      footer={
        <Button
          icon={Plus}
          label="Add item"
          onPress={() => navigation.openRoute({ name: 'evidenceEditor', claimId })}
        />
      }
    />
  );
}
