import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import type { RouteParameters } from '../../navigation/routes';
import { moveTargetsAtom } from '../../state/lines/moveTargetsAtom';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { SelectedLinesCard } from '../claimDetail/lines/SelectedLinesCard';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { ExistingClaimList } from './ExistingClaimList';
import { NewClaimFields } from './NewClaimFields';
import { newClaimFormSchema } from './newClaimForm';
import { useLineMove } from './useLineMove';

type TargetKind = 'new' | 'existing';

const TARGET_OPTIONS: Option<TargetKind>[] = [
  { value: 'new', label: 'New claim' },
  { value: 'existing', label: 'Another claim' },
];

export function LineMoveScreen({
  claimId,
  lineIds,
}: RouteParameters['lineMove']): ReactElement | null {
  const feedback = useCommandFeedback();
  const moveSelection = useLineMove();
  const newClaimId = useRecordId();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const { policyTargets, claimTargets } = useAtomValue(moveTargetsAtom(claimId));
  const [targetKind, setTargetKind] = useState<TargetKind>('new');
  const form = useEditorForm(newClaimFormSchema, {
    policyId: bundle?.policy.id,
    condition: '',
    treatmentDate: bundle?.claim.treatmentDate,
  });
  if (bundle === undefined) return null;

  const { claim, policy, reconciliation } = bundle;
  const hasClaimAmounts =
    reconciliation.paymentCount > 0 || claim.allowedTotalOverrideCents !== undefined;
  const header = (
    <>
      <SelectedLinesCard
        lines={bundle.lines.filter((line) => lineIds.includes(line.id))}
        currency={policy.currency}
      />
      {hasClaimAmounts && <Notice message="Payments and adjustments stay on this claim." />}
      {claimTargets.length > 0 && (
        <SegmentedControl
          label="Move to"
          options={TARGET_OPTIONS}
          value={targetKind}
          onChange={setTargetKind}
        />
      )}
    </>
  );
  if (targetKind === 'existing') {
    return (
      <ExistingClaimList
        header={header}
        selection={{ claimId, lineIds }}
        claimTargets={claimTargets}
      />
    );
  }

  const submitForm = form.handleSubmit((newClaim) => {
    const failure = moveSelection({ claimId, lineIds, targetClaimId: newClaimId, newClaim });
    if (failure !== undefined) feedback.reportFormFailure(failure, form);
  });

  return (
    <FormScreen form={form} footer={<Button label="Move to a new claim" onPress={submitForm} />}>
      {header}
      <NewClaimFields form={form} policyTargets={policyTargets} />
    </FormScreen>
  );
}
