import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { getAppealDueDate } from '../../domain/deadlines/deadlineDates';
import { DEADLINE_LABELS } from '../../domain/deadlines/getClaimDeadline';
import { formatCount } from '../../domain/format/formatCount';
import type { Policy } from '../../domain/records/policy';
import type { StatusChangeForm } from './statusChangeForm';

type AppealDeadlineFieldProps = { form: StatusChangeForm; policy: Policy; wasAppealed: boolean };

export function AppealDeadlineField({
  form,
  policy,
  wasAppealed,
}: AppealDeadlineFieldProps): ReactElement {
  const decisionDate = useWatch({ control: form.control, name: 'decisionDate' });
  const windowDays = wasAppealed ? undefined : policy.appealWindowDays;
  return (
    <DateField
      form={form}
      name="appealDueDate"
      label={DEADLINE_LABELS.appealDeadline}
      hint={
        windowDays === undefined
          ? 'Optional. Add it if the insurer’s letter gives one.'
          : `Your policy entry gives ${formatCount(windowDays, 'day')} from the decision. Change it if the letter differs.`
      }
      fallbackDate={
        windowDays === undefined ? undefined : getAppealDueDate({ decisionDate }, policy)
      }
      isClearable
    />
  );
}
