import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { useFormatter } from '../../components/hooks/useFormatter';
import type { Option } from '../../components/SegmentedControl';
import type { TermsEdit } from '../../domain/policies/termsEdit';
import type { Policy } from '../../domain/records/policy';
import { todayAtom } from '../../state/today/todayAtom';
import { ShortcutDateField } from '../common/ShortcutDateField';
import { listRenewalShortcuts } from './listRenewalShortcuts';
import type { PolicyForm } from './policyForm';

const TERMS_FIELD_NAMES = [
  'deductibleCents',
  'ratePct',
  'calculationOrder',
  'annualLimitCents',
  'conditionLimit',
  'conditionLimitBasis',
] as const;

const OPTIONS: Option<TermsEdit['kind']>[] = [
  {
    value: 'correction',
    label: 'I’m correcting a mistake',
    description: 'The claims under these terms are recalculated.',
  },
  {
    value: 'newTerms',
    label: 'New terms start on a date',
    description: 'As at a renewal. Earlier claims keep their figures.',
  },
];

/** Appears once a terms field is edited. */
export function TermsEditQuestion({
  form,
  policy,
}: {
  form: PolicyForm;
  policy: Policy;
}): ReactElement | null {
  const formatter = useFormatter();
  const today = useAtomValue(todayAtom);
  const { dirtyFields } = useFormState({ control: form.control });
  const answer = useWatch({ control: form.control, name: 'termsEdit' });
  if (!TERMS_FIELD_NAMES.some((name) => dirtyFields[name])) return null;
  return (
    <>
      <ChoiceField
        form={form}
        name="termsEdit"
        label="Why are the terms changing?"
        layout="list"
        options={OPTIONS}
      />
      {answer === 'newTerms' && (
        <ShortcutDateField
          form={form}
          name="effectiveDate"
          label="New terms start on"
          shortcuts={listRenewalShortcuts(policy, today, formatter)}
        />
      )}
    </>
  );
}
