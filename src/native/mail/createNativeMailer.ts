import TcpSocket from 'react-native-tcp-socket';

import type { Logger } from '../../services/logger';
import type { Mailer } from '../../services/mailer';
import { createSmtpMailer } from './createSmtpMailer';
import { readSmtpAccount } from './readSmtpAccount';

const REPLY_TIMEOUT_MS = 20_000;

export function createNativeMailer(logger: Logger): Mailer {
  return createSmtpMailer({
    account: readSmtpAccount(),
    // Passing `ca` turns certificate validation off on iOS, so the system's authorities are used.
    connectSocket: ({ host, port }) => TcpSocket.connectTLS({ host, port }),
    replyTimeoutMs: REPLY_TIMEOUT_MS,
    logger,
  });
}
