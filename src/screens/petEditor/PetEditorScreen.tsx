import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SuggestionChips } from '../../components/form/SuggestionChips';
import { TextField } from '../../components/form/TextField';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { savePet } from '../../state/pets/savePet';
import { petAtom, policiesAtom } from '../../state/records/recordAtoms';
import { useAttachmentImport } from '../attachments/useAttachmentImport';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { petFormSchema, toPetFormValues } from './petForm';
import { PetPhotoField } from './PetPhotoField';

const COMMON_SPECIES = ['Dog', 'Cat', 'Rabbit', 'Bird', 'Horse'];

export function PetEditorScreen({ petId }: RouteParameters['petEditor']): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const id = useRecordId(petId);
  const pet = useAtomValue(petAtom(id));
  const form = useEditorForm(petFormSchema, toPetFormValues(pet));
  const attachmentImport = useAttachmentImport({
    maxImageCount: 1,
    onImageImport: (uri) => form.setValue('photoUri', uri, { shouldDirty: true }),
  });

  const submitForm = form.handleSubmit((values) => {
    const result = savePet(context, { id, ...values });
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess('Pet saved');
    if (petId !== undefined) return navigation.closeRoute();

    const petRoute = { name: 'petDetail', petId: id } as const;
    if (context.store.get(policiesAtom).length > 0) return navigation.replaceRoute(petRoute);
    navigation.replaceRoute(petRoute, { name: 'policyEditor', petId: id });
  });

  return (
    <FormScreen
      form={form}
      footer={
        <Button label="Save pet" isLoading={attachmentImport.isImporting} onPress={submitForm} />
      }
    >
      <PetPhotoField form={form} attachmentImport={attachmentImport} />
      <TextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        nextFieldName="species"
      />
      <TextField
        form={form}
        name="species"
        label="Species"
        placeholder="Optional"
        nextFieldName="breed"
      />
      <SuggestionChips form={form} name="species" suggestions={COMMON_SPECIES} />
      <TextField
        form={form}
        name="breed"
        label="Breed"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <DateField form={form} name="birthDate" label="Birth date" isClearable />
      {pet && (
        <Button
          variant="plainDestructive"
          label="Delete pet"
          onPress={() => confirmDeletion('pets', id, `Delete ${pet.name}?`)}
        />
      )}
    </FormScreen>
  );
}
