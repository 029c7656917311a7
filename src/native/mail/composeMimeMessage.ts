import type { SupportMessage } from '../../services/mailer';
import { encodeBase64 } from './encodeBase64';
import type { SmtpAccount } from './readSmtpAccount';
import { SmtpError } from './SmtpError';

const ADDRESS_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[A-Za-z0-9.-]+$/;
// 9 code points are at most 36 bytes, which keeps a header line within RFC 2047's 76 characters.
const ENCODED_WORD_PATTERN = /.{1,9}/gsu;
const BODY_LINE_PATTERN = /.{1,76}/g;

function formatAddress(headerName: string, address: string): string {
  if (!ADDRESS_PATTERN.test(address)) {
    throw new SmtpError('refused', `the ${headerName} header is not a single ASCII address`);
  }
  return `${headerName}: <${address}>`;
}

function formatSubject(subject: string): string {
  const singleLineSubject = subject.replace(/[\r\n]+/g, ' ');
  const chunks = singleLineSubject.match(ENCODED_WORD_PATTERN) ?? [];
  return `Subject: ${chunks.map((chunk) => `=?UTF-8?B?${encodeBase64(chunk)}?=`).join('\r\n ')}`;
}

/**
 * Returns the message as ASCII lines. All of the user's text is in base64, so no line starts with a
 * dot and SMTP needs no dot-stuffing. The date is in UTC, so it does not reveal the time zone.
 */
export function composeMimeMessage(
  account: SmtpAccount,
  message: SupportMessage,
  now: Date,
): string {
  const headers = [
    `Date: ${now.toUTCString().replace('GMT', '+0000')}`,
    formatAddress('From', account.fromAddress),
    formatAddress('To', account.supportAddress),
    formatSubject(message.subject),
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=UTF-8',
    'Content-Transfer-Encoding: base64',
  ];
  if (message.replyToAddress !== undefined) {
    headers.push(formatAddress('Reply-To', message.replyToAddress));
  }

  const encodedBody = encodeBase64(message.body.replace(/\r\n|\r|\n/g, '\r\n'));
  return [...headers, '', ...(encodedBody.match(BODY_LINE_PATTERN) ?? [])].join('\r\n');
}
