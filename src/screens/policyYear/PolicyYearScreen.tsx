import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import type { RouteParameters } from '../../navigation/routes';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { policyReconciliationsAtom } from '../../state/records/reconciliationAtoms';
import { policyAtom } from '../../state/records/recordAtoms';
import { LockedPolicyYear } from './LockedPolicyYear';
import { PolicyPicker } from './PolicyPicker';
import { PolicyYearReport } from './PolicyYearReport';

/** The screen shows the year that contains `date`, or the current year without one. */
type Selection = RouteParameters['policyYear'];

export function PolicyYearScreen(initialSelection: Selection): ReactElement | null {
  const isPro = useAtomValue(isProAtom);
  const [selection, setSelection] = useState(initialSelection);
  const policy = useAtomValue(policyAtom(selection.policyId));
  const reconciliations = useAtomValue(policyReconciliationsAtom(selection.policyId));

  if (!isPro) return <LockedPolicyYear />;
  if (policy === undefined || reconciliations === undefined) return null;

  return (
    <PolicyYearReport
      policy={policy}
      reconciliations={reconciliations}
      policyPicker={
        <PolicyPicker
          initialPolicyId={initialSelection.policyId}
          selectedPolicy={policy}
          onChange={(nextPolicyId) => setSelection({ policyId: nextPolicyId })}
        />
      }
      selectedDate={selection.date}
      onChangeDate={(date) => setSelection({ policyId: policy.id, date })}
    />
  );
}
