import { useAtomValue } from 'jotai';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/Screen';
import type { RouteParameters } from '../../navigation/routes';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { policyReconciliationsAtom } from '../../state/records/reconciliationAtoms';
import { policyAtom } from '../../state/records/recordAtoms';
import { ProLockedState, UnlockProButton } from '../common/ProLockedState';
import { PolicyPicker } from './PolicyPicker';
import { PolicyYearReport } from './PolicyYearReport';

type Selection = { policyId: string; yearIndex?: number };

const BENEFITS = [
  'How much of your deductible is met, by condition too',
  'What is left of your annual limit',
  'Reimbursed against billed, month by month',
  'Your claims by status, for this year and past years',
];

export function PolicyYearScreen({ policyId }: RouteParameters['policyYear']): ReactElement | null {
  const isPro = useAtomValue(isProAtom);
  const [selection, setSelection] = useState<Selection>({ policyId });
  const policy = useAtomValue(policyAtom(selection.policyId));
  const reconciliations = useAtomValue(policyReconciliationsAtom(selection.policyId));

  if (!isPro) {
    return (
      <Screen footer={<UnlockProButton proFeature="policyYear" />}>
        <ProLockedState
          icon={ChartColumn}
          title="Your whole year at a glance"
          message="Pro adds up every claim on a policy, with the same figures as the Math tab."
          benefits={BENEFITS}
        />
      </Screen>
    );
  }
  if (policy === undefined || reconciliations === undefined) return null;

  return (
    <PolicyYearReport
      policy={policy}
      reconciliations={reconciliations}
      policyPicker={
        <PolicyPicker
          initialPolicyId={policyId}
          selectedPolicy={policy}
          onChange={(nextPolicyId) => setSelection({ policyId: nextPolicyId })}
        />
      }
      selectedYearIndex={selection.yearIndex}
      onChangeYear={(yearIndex) => setSelection({ policyId: policy.id, yearIndex })}
    />
  );
}
