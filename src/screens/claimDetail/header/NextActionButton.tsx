import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { getNextAction, type NextAction } from '../../../domain/headline/getNextAction';
import { listPendingLines } from '../../../domain/lines/listPendingLines';
import type { Route } from '../../../navigation/routes';
import { useNavigation } from '../../../navigation/useNavigation';
import type { ClaimBundle } from '../../../state/records/reconciliationAtoms';

const ACTION_BUTTONS: Record<NextAction, { label: string; icon: LucideIcon }> = {
  markSubmitted: { label: 'Mark as sent', icon: Send },
  recordDecision: { label: 'Record the decision', icon: Scale },
  recordAppealOutcome: { label: 'Record the outcome', icon: Scale },
  addLines: { label: 'Add the invoice', icon: ClipboardPaste },
  decideLines: { label: 'Decide pending lines', icon: ListChecks },
  prepareCall: { label: 'Call notes', icon: Phone },
  viewPolicyYear: { label: 'See the policy year', icon: ChartColumn },
};

function getActionRoute(action: NextAction, { claim, lines }: ClaimBundle): Route {
  const claimId = claim.id;
  switch (action) {
    case 'markSubmitted':
      return { name: 'statusChange', claimId, nextStatus: 'submitted' };
    case 'recordDecision':
    case 'recordAppealOutcome':
      return { name: 'statusPicker', claimId };
    case 'addLines':
      return { name: 'invoicePaste', claimId };
    case 'decideLines':
      return {
        name: 'bulkDecision',
        claimId,
        lineIds: listPendingLines(lines).map(({ id }) => id),
      };
    case 'prepareCall':
      return { name: 'callNotes', claimId };
    case 'viewPolicyYear':
      return { name: 'policyYear', policyId: claim.policyId, date: claim.treatmentDate };
  }
}

export function NextActionButton({ bundle }: { bundle: ClaimBundle }): ReactElement {
  const navigation = useNavigation();
  const action = getNextAction(bundle.reconciliation, bundle.hasOpenDifference);
  return (
    <View style={styles.container}>
      <Button
        {...ACTION_BUTTONS[action]}
        variant="secondary"
        isCompact
        onPress={() => navigation.openRoute(getActionRoute(action, bundle))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: '100%' } });
