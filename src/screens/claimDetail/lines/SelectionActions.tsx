import { useSetAtom } from 'jotai/react';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { isDiscountLine } from '../../../domain/reconciliation/lineTotals';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';
import { useDismissOverride } from '../../../navigation/dismissGuard';
import { useNavigation } from '../../../navigation/useNavigation';
import { SPACING } from '../../../theme/metrics';
import { lineSelectionAtom } from './lineSelectionAtom';
import { useLineDeletion } from './useLineDeletion';

type SelectionActionsProps = { claimId: string; selectedLines: InvoiceLine[] };

export function SelectionActions({ claimId, selectedLines }: SelectionActionsProps): ReactElement {
  const navigation = useNavigation();
  const setSelection = useSetAtom(lineSelectionAtom);
  const endSelection = (): void => setSelection(undefined);
  useDismissOverride(endSelection);
  const deleteSelection = useLineDeletion(endSelection);
  const lineIds = selectedLines.map((line) => line.id);
  const chargeIds = selectedLines.filter((line) => !isDiscountLine(line)).map((line) => line.id);

  return (
    <View style={styles.actions}>
      <IconButton icon={X} label="Stop selecting" color="secondaryText" onPress={endSelection} />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label="Move"
            isDisabled={lineIds.length === 0}
            onPress={() => navigation.openRoute({ name: 'lineMove', claimId, lineIds })}
          />
          <Button
            label="Decide"
            isDisabled={chargeIds.length === 0}
            onPress={() =>
              navigation.openRoute({ name: 'bulkDecision', claimId, lineIds: chargeIds })
            }
          />
        </ButtonRow>
      </View>
      <IconButton
        icon={Trash2}
        label="Delete selected lines"
        color="danger"
        isDisabled={lineIds.length === 0}
        onPress={() => deleteSelection({ claimId, lineIds })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  buttons: { flex: 1 },
});
