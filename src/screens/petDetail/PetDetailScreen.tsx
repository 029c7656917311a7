import { useAtomValue } from 'jotai/react';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { petAtom, petPoliciesAtom } from '../../state/records/recordAtoms';
import { SPACING } from '../../theme/metrics';
import { useOpenEditor } from '../common/useOpenEditor';
import { claimGroupsAtom } from './claimGroupsAtom';
import { ClaimRow } from './ClaimRow';
import { PetHeader } from './PetHeader';
import { PolicyCard } from './PolicyCard';

const NO_POLICY_STATE = {
  icon: ShieldCheck,
  title: 'Add the policy',
  message: 'Its deductible and rate are all the math needs.',
};
const NO_CLAIMS_STATE = {
  icon: ReceiptText,
  title: 'No claims yet',
  message: 'Start one from a vet invoice, sent or not.',
};

export function PetDetailScreen({
  petId,
  initialFilter = 'all',
}: RouteParameters['petDetail']): ReactElement | null {
  const navigation = useNavigation();
  const { openNewPolicy } = useOpenEditor();
  const isStacked = useIsStackedLayout();
  const pet = useAtomValue(petAtom(petId));
  const policies = useAtomValue(petPoliciesAtom(petId));
  const groups = useAtomValue(claimGroupsAtom(petId));
  const [filter, setFilter] = useState(initialFilter);
  if (pet === undefined) return null;

  // A filter whose last claim has changed status falls back to all claims.
  const selectedGroup = groups.find((group) => group.filter === filter) ?? groups[0];
  const hasNarrowingFilter = new Set(groups.map(({ claims }) => claims.length)).size > 1;
  const hasPolicy = policies.length > 0;

  return (
    <ListScreen
      items={selectedGroup?.claims ?? []}
      getItemKey={(claim) => claim.id}
      renderItem={(claim) => <ClaimRow claimId={claim.id} />}
      header={
        <View style={styles.header}>
          <PetHeader pet={pet} />

          {hasPolicy && (
            <SectionHeader
              title={policies.length === 1 ? 'Policy' : 'Policies'}
              action={
                <Button
                  variant="plain"
                  isCompact
                  icon={Plus}
                  label="Add"
                  accessibilityLabel="Add another policy"
                  onPress={() => openNewPolicy(petId)}
                />
              }
            />
          )}
          <View style={styles.policies}>
            {policies.map((policy) => (
              <PolicyCard key={policy.id} policy={policy} />
            ))}
          </View>
          {selectedGroup && (
            <SectionHeader
              title="Claims"
              action={
                <Button
                  variant="plain"
                  isCompact
                  icon={History}
                  label={isStacked ? 'History' : 'Discrepancy history'}
                  accessibilityLabel="Discrepancy history"
                  onPress={() => navigation.openRoute({ name: 'discrepancyHistory', petId })}
                />
              }
            />
          )}
        </View>
      }
      stickyHeader={
        hasNarrowingFilter ? (
          <ChipRow isScrollable>
            {groups.map((group) => (
              <Chip
                key={group.filter}
                label={`${group.label} ${group.claims.length}`}
                isSelected={group === selectedGroup}
                onPress={() => setFilter(group.filter)}
              />
            ))}
          </ChipRow>
        ) : undefined
      }
      afterItems={
        selectedGroup ? undefined : (
          <EmptyState {...(hasPolicy ? NO_CLAIMS_STATE : NO_POLICY_STATE)} />
        )
      }
      footer={
        hasPolicy ? (
          <Button
            icon={Plus}
            label="New claim"
            onPress={() => navigation.openRoute({ name: 'claimEditor', petId })}
          />
        ) : (
          <Button icon={Plus} label="Add policy" onPress={() => openNewPolicy(petId)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.sm },
  policies: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
