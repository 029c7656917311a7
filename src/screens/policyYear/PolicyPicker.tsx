import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/format/joinDetails';
import type { Policy } from '../../domain/records/policy';
import { petsAtom, policiesAtom } from '../../state/records/recordAtoms';

type PolicyPickerProps = {
  /** Listed first, so that it is in view when the screen opens. */
  initialPolicyId: string;
  selectedPolicy: Policy;
  onChange: (policyId: string) => void;
};

export function PolicyPicker({
  initialPolicyId,
  selectedPolicy,
  onChange,
}: PolicyPickerProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const pets = useAtomValue(petsAtom);
  const policies = useAtomValue(policiesAtom);

  function getPolicyLabel(policy: Policy): string {
    const pet = pets.find(({ id }) => id === policy.petId);
    const hasSameLabel = policies.some(
      (other) =>
        other !== policy && other.petId === policy.petId && other.insurer === policy.insurer,
    );
    const distinction = policy.policyNumber ?? `from ${policy.startDate.slice(0, 4)}`;
    return joinDetails(pet?.name, policy.insurer, hasSameLabel ? distinction : undefined);
  }

  if (policies.length === 1) {
    return (
      <Text variant="secondary" color="secondaryText" align="center" numberOfLines={2}>
        {getPolicyLabel(selectedPolicy)}
      </Text>
    );
  }

  const orderedPolicies = [
    ...policies.filter(({ id }) => id === initialPolicyId),
    ...policies.filter(({ id }) => id !== initialPolicyId),
  ];
  return (
    <ChipRow isScrollable={!isStacked}>
      {orderedPolicies.map((policy) => (
        <Chip
          key={policy.id}
          label={getPolicyLabel(policy)}
          isSelected={policy.id === selectedPolicy.id}
          onPress={() => onChange(policy.id)}
        />
      ))}
    </ChipRow>
  );
}
