import type { ReactElement } from 'react';

import { DateField } from '../../components/form/DateField';
import { MoreFields } from '../../components/form/MoreFields';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { CURRENCIES } from '../../domain/money/currencies';
import type { PolicyForm } from './policyForm';
import { ConditionLimitFields } from './termsFields';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));

type MorePolicyFieldsProps = {
  form: PolicyForm;
  hasTermsFields: boolean;
  shouldFocusPhoneNumber: boolean;
};

export function MorePolicyFields({
  form,
  hasTermsFields,
  shouldFocusPhoneNumber,
}: MorePolicyFieldsProps): ReactElement {
  return (
    <MoreFields
      form={form}
      fieldNames={[
        'conditionLimit',
        'endDate',
        'claimsPhoneNumber',
        'filingWindowDays',
        'appealWindowDays',
      ]}
      summary={
        hasTermsFields
          ? 'Claims phone number, deadlines, limit for each condition, end date and currency'
          : 'Claims phone number, deadlines, end date and currency'
      }
      isInitiallyOpen={shouldFocusPhoneNumber}
    >
      <TextField
        form={form}
        name="claimsPhoneNumber"
        label="Claims phone number"
        keyboardType="phone-pad"
        autoFocus={shouldFocusPhoneNumber}
        hint="The number that you dial from Call notes."
        nextFieldName="filingWindowDays"
      />
      <TextField
        form={form}
        name="filingWindowDays"
        label="Days to file a claim"
        keyboardType="number-pad"
        hint="Counted from the treatment date. It sets each draft’s deadline."
        nextFieldName="appealWindowDays"
      />
      <TextField
        form={form}
        name="appealWindowDays"
        label="Days to appeal"
        keyboardType="number-pad"
        hint="Counted from the insurer’s decision."
      />
      {hasTermsFields && <ConditionLimitFields form={form} />}
      <DateField
        form={form}
        name="endDate"
        label="End date"
        isClearable
        hint="Only if the policy has ended or will not renew."
      />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="Changing it does not convert any amount."
      />
    </MoreFields>
  );
}
