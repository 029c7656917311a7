import { type ContactInput, contactInputSchema } from '../../domain/contact/contactInput';
import type { MailResult } from '../../services/mailer';
import type { CommandContext } from '../commandContext';

export type ContactResult = MailResult | { ok: false; errorCode: 'invalidInput' };

/** Sends `input` and the app version. The privacy policy promises that nothing else is sent. */
export async function sendContactMessage(
  context: CommandContext,
  input: ContactInput,
): Promise<ContactResult> {
  const parsedInput = contactInputSchema.safeParse(input);
  if (!parsedInput.success) return { ok: false, errorCode: 'invalidInput' };

  const { subject, message, emailAddress } = parsedInput.data;
  const { appVersion, mailer } = context.services;
  return mailer.sendSupportMessage({
    replyToAddress: emailAddress === '' ? undefined : emailAddress,
    subject,
    body: `${message}\n\nApp version ${appVersion}`,
  });
}
