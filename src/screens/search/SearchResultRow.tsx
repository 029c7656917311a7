import { useAtomValue } from 'jotai/react';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClaimStatusBadge } from '../../components/ClaimStatusBadge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/format/joinDetails';
import { getClaimTitle } from '../../domain/format/labels';
import { findBestMatch } from '../../domain/search/searchClaims';
import { useNavigation } from '../../navigation/useNavigation';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { SPACING } from '../../theme/metrics';

type SearchResultRowProps = { claimId: string; terms: string[] };

export const SearchResultRow = memo(function SearchResultRow({
  claimId,
  terms,
}: SearchResultRowProps): ReactElement | null {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const { claim, pet, policy, lines, reconciliation } = bundle;
  const matchedText = findBestMatch(
    [claim.insurerClaimNo ?? '', claim.clinic ?? '', ...lines.map((line) => line.description)],
    terms,
  );

  return (
    <Touchable
      onPress={() => navigation.openRoute({ name: 'claimDetail', claimId })}
      style={styles.row}
    >
      <SplitRow
        alignItems="flex-start"
        trailing={<MoneyText amountCents={reconciliation.billedCents} currency={policy.currency} />}
      >
        <Text variant="bodyMedium" numberOfLines={3}>
          {getClaimTitle(claim)}
        </Text>
      </SplitRow>
      <SplitRow trailing={<ClaimStatusBadge status={claim.status} />}>
        <Text variant="secondary" color="secondaryText" numberOfLines={3}>
          {joinDetails(pet.name, formatter.formatDate(claim.treatmentDate))}
        </Text>
      </SplitRow>
      {matchedText !== undefined && (
        <Text variant="secondaryStrong" color="accent" numberOfLines={2}>
          {matchedText}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, gap: 2 },
});
