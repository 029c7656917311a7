export type SupportMessage = { replyToAddress?: string; subject: string; body: string };

export type MailErrorCode = 'notConfigured' | 'connectionFailed' | 'timeout' | 'refused';

export type MailResult = { ok: true } | { ok: false; errorCode: MailErrorCode };

export type Mailer = {
  sendSupportMessage: (message: SupportMessage) => Promise<MailResult>;
};
