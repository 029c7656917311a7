import { useAtomValue } from 'jotai/react';
import { memo, type ReactElement } from 'react';

import { useFormatter } from '../../components/hooks/useFormatter';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/format/joinDetails';
import { findBestMatch } from '../../domain/search/searchClaims';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { ClaimListRow } from '../common/ClaimListRow';

type SearchResultRowProps = { claimId: string; terms: string[] };

export const SearchResultRow = memo(function SearchResultRow({
  claimId,
  terms,
}: SearchResultRowProps): ReactElement | null {
  const formatter = useFormatter();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const { claim, pet, lines } = bundle;
  const matchedText = findBestMatch(
    [claim.insurerClaimNo ?? '', claim.clinic ?? '', ...lines.map((line) => line.description)],
    terms,
  );

  const details = (
    <Text variant="secondary" color="secondaryText" numberOfLines={3}>
      {joinDetails(pet.name, formatter.formatDate(claim.treatmentDate))}
    </Text>
  );
  return (
    <ClaimListRow bundle={bundle} details={details}>
      {matchedText !== undefined && (
        <Text variant="secondaryStrong" color="accent" numberOfLines={2}>
          {matchedText}
        </Text>
      )}
    </ClaimListRow>
  );
});
