import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { SheetContent } from '../../components/SheetContent';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { repeatClaim } from '../../state/claims/repeatClaim';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { useRecordId } from '../common/useRecordId';

export function ClaimMenuScreen({ claimId }: RouteParameters['claimMenu']): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const repeatedClaimId = useRecordId();

  function openRepeatedClaim(): void {
    const result = repeatClaim(context, claimId, repeatedClaimId);
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess('New draft created');
    navigation.replaceRoute({ name: 'claimDetail', claimId: repeatedClaimId });
  }

  return (
    <SheetContent>
      <CardList>
        <ListRow
          icon={Pencil}
          title="Edit claim"
          onPress={() => navigation.replaceRoute({ name: 'claimEditor', claimId })}
        />
        <ListRow
          icon={Phone}
          tone="info"
          title="Call notes"
          onPress={() => navigation.replaceRoute({ name: 'callNotes', claimId })}
        />
        <ListRow
          icon={Repeat}
          tone="warning"
          title="Repeat this claim"
          subtitle="A new draft with the same clinic, condition and lines"
          onPress={openRepeatedClaim}
        />
        <ListRow
          icon={History}
          tone="appeal"
          title="Discrepancy history"
          onPress={() => navigation.replaceRoute({ name: 'discrepancyHistory', claimId })}
        />
      </CardList>
      <CardList>
        <ListRow
          icon={Trash2}
          tone="danger"
          title="Delete claim"
          titleColor="danger"
          hasChevron={false}
          onPress={() => confirmDeletion('claims', claimId, 'Delete this claim?')}
        />
      </CardList>
    </SheetContent>
  );
}
