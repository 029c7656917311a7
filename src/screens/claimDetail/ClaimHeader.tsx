import { useAtomValue } from 'jotai/react';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { useIsNarrowLayout } from '../../components/hooks/useIsNarrowLayout';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/format/joinDetails';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { getClaimHeadline } from '../../domain/headline/getClaimHeadline';
import { useNavigation } from '../../navigation/useNavigation';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { claimDiscrepanciesAtom } from '../../state/records/recordAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { SPACING } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { DeadlineText } from './header/DeadlineText';
import { HistoryLink } from './header/HistoryLink';
import { NextActionButton } from './header/NextActionButton';

export function ClaimHeader({ claimId }: { claimId: string }): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout();
  const today = useAtomValue(todayAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const hasHistory = useAtomValue(claimDiscrepanciesAtom(claimId)).length > 0;
  if (bundle === undefined) return null;

  const { claim, pet, reconciliation, hasOpenDifference } = bundle;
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
      <SplitRow trailing={hasHistory && <HistoryLink claimId={claimId} />}>
        <Text variant="secondary" color="secondaryText">
          {isNarrow ? headline.details.replace(' · ', '\n') : headline.details}
        </Text>
      </SplitRow>
      <View style={styles.actionRow}>
        <NextActionButton bundle={bundle} />
        <DeadlineText claimId={claimId} />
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
    marginBottom: 2,
  },
  figureLabel: { maxWidth: '100%' },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
