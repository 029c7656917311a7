import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { useFormatter } from '../../components/hooks/useFormatter';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../domain/format/joinDetails';
import { getClaimTitle } from '../../domain/format/labels';
import type { Route } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import { SPACING } from '../../theme/metrics';
import { useCommandFeedback } from '../common/useCommandFeedback';

type IdentifierRowProps = {
  label: string;
  value: string | undefined;
  /** Opened to enter a missing `value`. */
  editorRoute: Route;
};

function IdentifierRow({ label, value, editorRoute }: IdentifierRowProps): ReactElement {
  const { clipboard, toaster } = useServices();
  const { reportSuccess } = useCommandFeedback();
  const navigation = useNavigation();
  const isMissing = value === undefined;

  function copyOrAddValue(): void {
    if (isMissing) return navigation.openRoute(editorRoute);
    clipboard.writeText(value).then(
      () => reportSuccess(`${label} copied`),
      () => toaster.showError('Could not copy'),
    );
  }

  return (
    <Touchable
      aria-label={isMissing ? `Add ${label.toLowerCase()}` : `Copy ${label.toLowerCase()} ${value}`}
      onPress={copyOrAddValue}
      style={styles.row}
    >
      <View style={styles.valueGroup}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text variant={isMissing ? 'body' : 'section'} color={isMissing ? 'secondaryText' : 'text'}>
          {value ?? 'Not entered'}
        </Text>
      </View>
      <Icon icon={isMissing ? Plus : Copy} color="accent" size={20} />
    </Touchable>
  );
}

/** What the insurer asks for first. */
export function CallIdentifiers({ bundle }: { bundle: ClaimBundle }): ReactElement {
  const { claim, policy, pet } = bundle;
  const { formatDate } = useFormatter();
  const policyRoute = { name: 'policyEditor', petId: pet.id, policyId: policy.id } as const;
  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          {policy.insurer}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(pet.name, getClaimTitle(claim), claim.clinic)}
        </Text>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(
            `Treated ${formatDate(claim.treatmentDate)}`,
            claim.submittedDate && `Sent ${formatDate(claim.submittedDate)}`,
          )}
        </Text>
      </View>
      <CardList>
        <IdentifierRow
          label="Policy number"
          value={policy.policyNumber}
          editorRoute={{ ...policyRoute, focusedFieldName: 'policyNumber' }}
        />
        <IdentifierRow
          label="Claim number"
          value={claim.insurerClaimNo}
          editorRoute={{
            name: 'claimEditor',
            claimId: claim.id,
            focusedFieldName: 'insurerClaimNo',
          }}
        />
        <IdentifierRow
          label="Claims phone number"
          value={policy.claimsPhoneNumber}
          editorRoute={{ ...policyRoute, focusedFieldName: 'claimsPhoneNumber' }}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  valueGroup: { flex: 1 },
});
