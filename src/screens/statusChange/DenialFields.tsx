import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SuggestionChips } from '../../components/form/SuggestionChips';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { formatCount } from '../../domain/format/formatCount';
import { listReasonSuggestions } from '../../domain/lines/listReasonSuggestions';
import { listDeniableLines } from '../../domain/status/applyStatusToLines';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import type { StatusChangeForm } from './statusChangeForm';

type DenialFieldsProps = { form: StatusChangeForm; bundle: ClaimBundle };

export function DenialFields({ form, bundle }: DenialFieldsProps): ReactElement | null {
  const shouldDenyLines = useWatch({ control: form.control, name: 'shouldDenyLines' });
  const { status } = bundle.claim;
  const lineCount = listDeniableLines(bundle.lines, status).length;
  if (lineCount === 0) return null;

  return (
    <>
      <SwitchField
        form={form}
        name="shouldDenyLines"
        label={status === 'appealed' ? 'Deny the pending lines' : 'Deny all lines'}
        hint={`Marks ${formatCount(lineCount, 'invoice line')} denied, with one reason.`}
      />
      {shouldDenyLines && (
        <>
          <TextField
            form={form}
            name="explanation"
            label="Insurer’s explanation"
            placeholder="Optional"
            multiline
          />
          <SuggestionChips
            form={form}
            name="explanation"
            suggestions={listReasonSuggestions(bundle.lines)}
          />
          <SwitchField
            form={form}
            name="isDisputed"
            label="I question this decision"
            hint="Shows what the claim comes to with these lines covered."
          />
        </>
      )}
    </>
  );
}
