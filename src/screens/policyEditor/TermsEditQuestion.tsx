import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import type { Option } from '../../components/SegmentedControl';
import type { TermsEdit } from '../../domain/policies/termsEdit';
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
export function TermsEditQuestion({ form }: { form: PolicyForm }): ReactElement | null {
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
        <DateField form={form} name="effectiveDate" label="New terms start on" />
      )}
    </>
  );
}
