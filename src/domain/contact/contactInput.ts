import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../inputLimits';
import { z } from '../zod';

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const emailAddressSchema = z.email().max(MAX_EMAIL_ADDRESS_LENGTH);

/** The rules of the contact form and of its command. An empty `emailAddress` means no reply. */
export const contactInputSchema = z.object({
  subject: z
    .string()
    .trim()
    .min(1, 'Enter a subject')
    .max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer`),
  message: z
    .string()
    .trim()
    .min(1, 'Enter your message')
    .max(MAX_NOTE_LENGTH, 'Use 10,000 characters or fewer'),
  emailAddress: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || emailAddressSchema.safeParse(text).success,
      'Enter an address like name@example.com',
    ),
});

export type ContactInput = z.infer<typeof contactInputSchema>;
