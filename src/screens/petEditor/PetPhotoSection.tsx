import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { PetAvatar } from '../../components/PetAvatar';
import { PetPhotoField } from '../attachments/PetPhotoField';
import type { PetForm } from './petForm';

export function PetPhotoSection({ form }: { form: PetForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'photoUri' });
  const species = useWatch({ control: form.control, name: 'species' });
  return (
    <PetPhotoField
      photoUri={field.value === '' ? undefined : field.value}
      onChange={(photoUri) => field.onChange(photoUri ?? '')}
      placeholder={<PetAvatar species={species} size={88} />}
    />
  );
}
