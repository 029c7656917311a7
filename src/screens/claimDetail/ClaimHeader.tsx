import { useAtomValue } from 'jotai/react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/format/joinDetails';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { getClaimHeadline } from '../../domain/headline/getClaimHeadline';
import { useNavigation } from '../../navigation/useNavigation';
import { hasOpenDifferenceAtom } from '../../state/discrepancies/hasOpenDifferenceAtom';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { DeadlineRow } from './header/DeadlineRow';
import { DifferenceFlag } from './header/DifferenceFlag';
import { NextActionButton } from './header/NextActionButton';

export function ClaimHeader({ claimId }: { claimId: string }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isStacked = useIsStackedLayout();
  const today = useAtomValue(todayAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const hasOpenDifference = useAtomValue(hasOpenDifferenceAtom(claimId));
  if (bundle === undefined) return null;

  const { claim, pet, reconciliation } = bundle;
  const { currency } = bundle.policy;
  const headline = getClaimHeadline({
    reconciliation,
    hasOpenDifference,
    currency,
    formatter,
    today,
  });
  const statusButton = (
    <Touchable
      aria-label={`Status: ${CLAIM_STATUS_LABELS[claim.status]}`}
      accessibilityHint="Changes the status"
      onPress={() => navigation.openRoute({ name: 'statusPicker', claimId })}
    >
      <ClaimStatusBadge status={claim.status} trailingIcon={ChevronDown} />
    </Touchable>
  );

  return (
    <View style={styles.header}>
      <SplitRow trailing={statusButton}>
        <Text variant="secondary" color="secondaryText" numberOfLines={isStacked ? 4 : 2}>
          {joinDetails(pet.name, formatter.formatDate(claim.treatmentDate), claim.clinic)}
        </Text>
      </SplitRow>
      {headline.amountCents === undefined ? (
        <Text variant="heading">{headline.label}</Text>
      ) : (
        <View accessible style={styles.figure}>
          <MoneyText variant="figure" amountCents={headline.amountCents} currency={currency} />
          <Text
            variant="bodyStrong"
            color={TONE_COLORS[headline.tone].foreground}
            style={styles.figureLabel}
          >
            {headline.label}
          </Text>
        </View>
      )}
      <Text variant="secondary" color="secondaryText" style={styles.details}>
        {headline.details}
      </Text>
      <DeadlineRow claimId={claimId} />
      <View style={styles.actions}>
        <NextActionButton bundle={bundle} hasOpenDifference={hasOpenDifference} />
        <DifferenceFlag reconciliation={reconciliation} isOpen={hasOpenDifference} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  figureLabel: { maxWidth: '100%' },
  details: { marginTop: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.md,
  },
});
