import { useAtomValue } from 'jotai/react';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import type { Reconciliation } from '../../../domain/reconciliation/reconciliation';
import { useNavigation } from '../../../navigation/useNavigation';
import { claimDiscrepanciesAtom } from '../../../state/records/recordAtoms';

type DifferenceFlagProps = { reconciliation: Reconciliation; isOpen: boolean };

function getBadgeProps({ reconciliation, isOpen }: DifferenceFlagProps): BadgeProps {
  if (!reconciliation.isFlagged) return { icon: History, label: 'History', tone: 'neutral' };
  if (!isOpen) return { icon: Check, label: 'Resolved', tone: 'neutral' };
  return reconciliation.diffCents < 0
    ? { icon: TriangleAlert, label: 'Open difference', tone: 'danger' }
    : { icon: Info, label: 'Open difference', tone: 'neutral' };
}

/** Opens the claim's discrepancy history. Shown while the claim is flagged or has any history. */
export function DifferenceFlag(props: DifferenceFlagProps): ReactElement | null {
  const navigation = useNavigation();
  const claimId = props.reconciliation.claim.id;
  const rows = useAtomValue(claimDiscrepanciesAtom(claimId));
  if (!props.reconciliation.isFlagged && rows.length === 0) return null;

  return (
    <Touchable
      accessibilityHint="Opens the discrepancy history"
      onPress={() => navigation.openRoute({ name: 'discrepancyHistory', claimId })}
      style={styles.flag}
    >
      <Badge {...getBadgeProps(props)} trailingIcon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ flag: { maxWidth: '100%' } });
