import type { Claim } from '../../domain/records/claim';
import type { Pet } from '../../domain/records/pet';
import type { Policy } from '../../domain/records/policy';
import { compareText } from '../../domain/text/compareText';
import { createAtomFamily } from '../records/createAtomFamily';
import { listChildren } from '../records/dataset';
import { datasetAtom } from '../records/datasetAtom';

export type PolicyTarget = { policy: Policy; pet: Pet };
export type ClaimTarget = { claim: Claim; pet: Pet };

/** The policies and the other claims in the currency of a claim. Claims are latest first. */
export const moveTargetsAtom = createAtomFamily((get, claimId) => {
  const dataset = get(datasetAtom);
  const { claims, policies, pets } = dataset.collections;
  const currency = policies[claims[claimId]?.policyId ?? '']?.currency;

  const policyTargets: PolicyTarget[] = Object.values(pets).flatMap((pet) =>
    listChildren(dataset, 'policies', pet.id)
      .filter((policy) => policy.currency === currency)
      .map((policy) => ({ policy, pet })),
  );
  const claimTargets: ClaimTarget[] = policyTargets
    .flatMap(({ policy, pet }) =>
      listChildren(dataset, 'claims', policy.id).map((claim) => ({ claim, pet })),
    )
    .filter(({ claim }) => claim.id !== claimId)
    .sort((first, second) => compareText(second.claim.treatmentDate, first.claim.treatmentDate));
  return { policyTargets, claimTargets };
});
