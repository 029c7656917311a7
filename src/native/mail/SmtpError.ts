import type { MailErrorCode } from '../../services/mailer';

export class SmtpError extends Error {
  readonly code: MailErrorCode;

  constructor(code: MailErrorCode, message: string) {
    super(message);
    this.name = 'SmtpError';
    this.code = code;
  }
}
