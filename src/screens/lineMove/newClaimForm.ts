import type { UseFormReturn } from 'react-hook-form';

import { createDateSchema, optionalLabelSchema } from '../../domain/input/textSchemas';
import { z } from '../../domain/zod';

export const newClaimFormSchema = z.object({
  policyId: z.string(),
  condition: optionalLabelSchema,
  treatmentDate: createDateSchema('Enter the date of the treatment'),
});

export type NewClaimForm = UseFormReturn<
  z.input<typeof newClaimFormSchema>,
  unknown,
  z.output<typeof newClaimFormSchema>
>;
