import type { Logger } from '../../services/logger';
import type { Mailer, MailResult, SupportMessage } from '../../services/mailer';
import { composeMimeMessage } from './composeMimeMessage';
import { createSmtpConnection, type SmtpConnection, type TlsSocket } from './createSmtpConnection';
import { encodeBase64 } from './encodeBase64';
import type { SmtpAccount } from './readSmtpAccount';
import { SmtpError } from './SmtpError';

type SmtpMailerOptions = {
  account: SmtpAccount | undefined;
  /** Opens an implicit-TLS socket that validates the server's certificate and host name. */
  connectSocket: (address: { host: string; port: number }) => TlsSocket;
  replyTimeoutMs: number;
  logger: Logger;
};

// EHLO needs a client name. A constant reveals nothing about the device.
const CLIENT_NAME = '[127.0.0.1]';
const AUTH_PLAIN_PATTERN = /^250[ -]AUTH\b.*\bPLAIN\b/im;

async function authenticate(connection: SmtpConnection, account: SmtpAccount): Promise<void> {
  const extensions = await connection.sendCommand(`EHLO ${CLIENT_NAME}`, 250);
  if (AUTH_PLAIN_PATTERN.test(extensions)) {
    const credentials = encodeBase64(`\0${account.username}\0${account.password}`);
    await connection.sendCommand(`AUTH PLAIN ${credentials}`, 235);
  } else {
    await connection.sendCommand('AUTH LOGIN', 334);
    await connection.sendCommand(encodeBase64(account.username), 334);
    await connection.sendCommand(encodeBase64(account.password), 235);
  }
}

export function createSmtpMailer(options: SmtpMailerOptions): Mailer {
  async function submitMessage(account: SmtpAccount, message: SupportMessage): Promise<void> {
    const mimeMessage = composeMimeMessage(account, message, new Date());
    const socket = options.connectSocket({ host: account.host, port: account.port });
    const connection = createSmtpConnection(socket, options.replyTimeoutMs);
    try {
      await connection.readGreeting();
      await authenticate(connection, account);
      await connection.sendCommand(`MAIL FROM:<${account.fromAddress}>`, 250);
      await connection.sendCommand(`RCPT TO:<${account.supportAddress}>`, 250);
      await connection.sendCommand('DATA', 354);
      await connection.sendCommand(`${mimeMessage}\r\n.`, 250);
    } finally {
      connection.close();
    }
  }

  async function sendSupportMessage(message: SupportMessage): Promise<MailResult> {
    if (!options.account) return { ok: false, errorCode: 'notConfigured' };
    try {
      await submitMessage(options.account, message);
      return { ok: true };
    } catch (error) {
      options.logger.logError('mail.sendFailed', error);
      return { ok: false, errorCode: error instanceof SmtpError ? error.code : 'connectionFailed' };
    }
  }

  return { sendSupportMessage };
}
