import { type ContactInput, contactInputSchema } from '../../domain/contact/contactInput';
import type { MailErrorCode } from '../../services/mailer';
import type { CommandContext } from '../commandContext';

export type ContactErrorCode = MailErrorCode | 'invalidInput';

type ContactResult = { ok: true } | { ok: false; errorCode: ContactErrorCode };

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
