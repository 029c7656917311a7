import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { listAttachments } from '../../domain/evidence/evidenceAttachments';
import { formatCount } from '../../domain/format/formatCount';
import { EVIDENCE_OWNER_LABELS } from '../../domain/format/labels';
import { toOptions } from '../../domain/format/toOptions';
import { type EvidenceItem, evidenceOwnerSchema } from '../../domain/records/evidenceItem';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { deleteEvidenceItem } from '../../state/evidence/deleteEvidenceItem';
import { saveEvidenceItem } from '../../state/evidence/saveEvidenceItem';
import { evidenceItemAtom } from '../../state/records/recordAtoms';
import { useAttachmentImport } from '../attachments/useAttachmentImport';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { EvidenceAttachments } from './EvidenceAttachments';
import { evidenceFormSchema, toEvidenceFormValues } from './evidenceForm';

const OWNER_OPTIONS = toOptions(evidenceOwnerSchema.options, EVIDENCE_OWNER_LABELS);
const MAX_IMAGES_PER_PICK = 20;

function describeItemDeletion(item: EvidenceItem): string {
  const attachmentCount = listAttachments(item).length;
  const subject =
    attachmentCount === 0
      ? 'The item'
      : `The item and its ${formatCount(attachmentCount, 'attachment')}`;
  return `${subject} will be deleted. This can’t be undone.`;
}

export function EvidenceEditorScreen({
  claimId,
  evidenceItemId,
}: RouteParameters['evidenceEditor']): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const id = useRecordId(evidenceItemId);
  const [item] = useState(() => context.store.get(evidenceItemAtom(id)));
  const form = useEditorForm(evidenceFormSchema, toEvidenceFormValues(item));
  const attachmentImport = useAttachmentImport({
    maxImageCount: MAX_IMAGES_PER_PICK,
    onImageImport: (uri) =>
      form.setValue('imageUris', [...form.getValues('imageUris'), uri], { shouldDirty: true }),
    onPdfImport: (pdf) =>
      form.setValue('pdfAttachments', [...form.getValues('pdfAttachments'), pdf], {
        shouldDirty: true,
      }),
  });

  const submitForm = form.handleSubmit((values) => {
    const result = saveEvidenceItem(context, { id, claimId, ...values });
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess('Item saved');
    navigation.closeRoute();
  });

  async function confirmDeletion(savedItem: EvidenceItem): Promise<void> {
    const isConfirmed = await context.services.dialogs.requestConfirmation({
      title: `Delete “${savedItem.title}”?`,
      message: describeItemDeletion(savedItem),
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = deleteEvidenceItem(context, id);
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess('Item deleted');
    navigation.closeRoute();
  }

  const { isImporting } = attachmentImport;
  return (
    <FormScreen
      form={form}
      footer={
        <Button
          label={isImporting ? 'Attaching…' : 'Save item'}
          isLoading={isImporting}
          onPress={submitForm}
        />
      }
    >
      <TextField form={form} name="title" label="Title" placeholder="Such as X-rays" />
      <ChoiceField
        form={form}
        name="owner"
        label="Who provides it"
        layout="segments"
        options={OWNER_OPTIONS}
      />
      <DateField
        form={form}
        name="dueDate"
        label="Due date"
        hint="Optional. It shows under Up next until it is done."
        isClearable
      />
      <SwitchField form={form} name="done" label="Done" />
      <EvidenceAttachments form={form} attachmentImport={attachmentImport} />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Optional"
        hint="Notes stay out of the appeal packet."
        multiline
      />
      {item && (
        <Button
          variant="plainDestructive"
          label="Delete item"
          onPress={() => confirmDeletion(item)}
        />
      )}
    </FormScreen>
  );
}
