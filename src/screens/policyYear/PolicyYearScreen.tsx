import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import type { RouteParameters } from '../../navigation/routes';
import { isProAtom } from '../../state/entitlement/entitlementAtom';
import { policyReconciliationsAtom } from '../../state/records/reconciliationAtoms';
import { policyAtom } from '../../state/records/recordAtoms';
import { LockedPolicyYear } from './LockedPolicyYear';
import { PolicyPicker } from './PolicyPicker';
import { PolicyYearReport } from './PolicyYearReport';

type Selection = { policyId: string; yearIndex?: number };

export function PolicyYearScreen({ policyId }: RouteParameters['policyYear']): ReactElement | null {
  const isPro = useAtomValue(isProAtom);
  const [selection, setSelection] = useState<Selection>({ policyId });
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
