import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { Icon } from '../../components/Icon';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import type { ClaimStatus } from '../../domain/records/claim';
import { SPACING } from '../../theme/metrics';

type StatusTransitionRowProps = { status: ClaimStatus; nextStatus: ClaimStatus };

export function StatusTransitionRow({
  status,
  nextStatus,
}: StatusTransitionRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`From ${CLAIM_STATUS_LABELS[status]} to ${CLAIM_STATUS_LABELS[nextStatus]}`}
      style={styles.row}
    >
      <ClaimStatusBadge status={status} />
      <Icon icon={ArrowRight} color="secondaryText" size={16} />
      <ClaimStatusBadge status={nextStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
