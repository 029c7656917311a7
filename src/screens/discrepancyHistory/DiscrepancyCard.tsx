import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useFormatter } from '../../components/hooks/useFormatter';
import { Notice } from '../../components/Notice';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import type { DiscrepancyState } from '../../domain/discrepancies/getDiscrepancyState';
import { formatInstant } from '../../domain/format/formatInstant';
import { getClaimTitle } from '../../domain/format/labels';
import { useNavigation } from '../../navigation/useNavigation';
import type { DiscrepancyEntry } from '../../state/discrepancies/discrepancyHistoryAtom';
import { DiscrepancyAmounts } from './DiscrepancyAmounts';

const STATE_BADGES: Record<DiscrepancyState, BadgeProps> = {
  open: { icon: TriangleAlert, label: 'Open', tone: 'danger' },
  resolvedByUser: { icon: Check, label: 'Resolved', tone: 'accent' },
  cleared: { icon: Check, label: 'Cleared', tone: 'accent' },
  superseded: { icon: History, label: 'Changed since', tone: 'neutral' },
};

type DiscrepancyCardProps = { entry: DiscrepancyEntry; hasClaimLink: boolean };

export function DiscrepancyCard({ entry, hasClaimLink }: DiscrepancyCardProps): ReactElement {
  const { row, state, claim } = entry;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isOpenOverpayment = state === 'open' && row.diffCents > 0;
  const badge = STATE_BADGES[state];
  const isEditable = state === 'open' || state === 'resolvedByUser';
  const isClaimLinkShown = hasClaimLink && state !== 'superseded';

  return (
    <Card>
      <SplitRow
        alignItems="flex-start"
        trailing={<Badge {...badge} tone={isOpenOverpayment ? 'neutral' : badge.tone} />}
      >
        <Text variant="bodyStrong" role="heading">
          {getClaimTitle(claim)}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {formatInstant(row.recordedAt, formatter)}
        </Text>
      </SplitRow>
      <DiscrepancyAmounts entry={entry} />
      {state === 'cleared' && (
        <Text variant="secondary" color="secondaryText">
          The claim no longer has this difference.
        </Text>
      )}
      {row.note ? <Notice title="Your note" message={row.note} /> : null}
      {(isEditable || isClaimLinkShown) && (
        <ButtonRow>
          {isClaimLinkShown && (
            <Button
              variant="secondary"
              isCompact
              label="Open claim"
              onPress={() =>
                navigation.openRoute({ name: 'claimDetail', claimId: claim.id, initialTab: 'math' })
              }
            />
          )}
          {isEditable && (
            <Button
              variant="secondary"
              isCompact
              label={state === 'open' ? 'Resolve' : 'Edit'}
              onPress={() =>
                navigation.openRoute({ name: 'discrepancyResolution', discrepancyId: row.id })
              }
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
