import { createLabelSchema, createNoteSchema } from '../input/textSchemas';
import { z } from '../zod';

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const emailAddressSchema = z.email().max(MAX_EMAIL_ADDRESS_LENGTH);

/** The rules of the contact form and of its command. An empty `emailAddress` means no reply. */
export const contactInputSchema = z.object({
  subject: createLabelSchema('Enter a subject'),
  message: createNoteSchema('Enter your message'),
  emailAddress: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || emailAddressSchema.safeParse(text).success,
      'Enter an address like name@example.com',
    ),
});

export type ContactInput = z.infer<typeof contactInputSchema>;
