import { useAtomValue } from 'jotai/react';
import { memo, type ReactElement } from 'react';

import { useFormatter } from '../../components/hooks/useFormatter';
import { Text } from '../../components/Text';
import { getClaimSummary } from '../../domain/headline/getClaimSummary';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { ClaimListRow } from '../common/ClaimListRow';

export const ClaimRow = memo(function ClaimRow({
  claimId,
}: {
  claimId: string;
}): ReactElement | null {
  const formatter = useFormatter();
  const today = useAtomValue(todayAtom);
  const bundle = useAtomValue(claimBundleAtom(claimId));
  if (bundle === undefined) return null;

  const { claim, reconciliation, policy, hasOpenDifference } = bundle;
  const { currency } = policy;
  const { text, tone } = getClaimSummary({
    reconciliation,
    hasOpenDifference,
    currency,
    formatter,
    today,
  });
  const isEmphasized = tone === 'danger' || tone === 'appeal';

  const details = (
    <Text variant="secondary" color="secondaryText">
      {`${formatter.formatShortDate(claim.treatmentDate, today)} · `}
      <Text
        variant={isEmphasized ? 'secondaryStrong' : 'secondary'}
        color={isEmphasized ? tone : 'secondaryText'}
      >
        {text}
      </Text>
    </Text>
  );
  return <ClaimListRow bundle={bundle} details={details} />;
});
