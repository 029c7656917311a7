import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/form/DateField';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { todayAtom } from '../../state/today/todayAtom';
import type { StatusChangeForm } from './statusChangeForm';

type SubmittedDateFieldProps = { form: StatusChangeForm; treatmentDate: CalendarDate };

/** Starts empty, because a prefilled date would be wrong for an old claim. */
export function SubmittedDateField({ form, treatmentDate }: SubmittedDateFieldProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const { field } = useController({ control: form.control, name: 'submittedDate' });
  return (
    <>
      <DateField form={form} name="submittedDate" label="Submitted date" />
      {field.value === '' && (
        <ChipRow>
          <Chip label="Sent today" onPress={() => field.onChange(today)} />
          {treatmentDate < today && (
            <Chip label="On the treatment day" onPress={() => field.onChange(treatmentDate)} />
          )}
        </ChipRow>
      )}
    </>
  );
}
