import { z } from '../zod';
import {
  attachmentUriSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  labelSchema,
} from './valueSchemas';

export const petSchema = z.object({
  id: idSchema,
  name: labelSchema.min(1),
  species: labelSchema.optional(),
  breed: labelSchema.optional(),
  birthDate: calendarDateSchema.optional(),
  photoUri: attachmentUriSchema.optional(),
  createdAt: instantSchema,
});

export type Pet = z.infer<typeof petSchema>;
