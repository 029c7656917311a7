import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

// A self-signed pair for 127.0.0.1, valid from 2020 to 2120. It protects nothing.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/smtp');
const TEST_KEY = readFileSync(path.join(FIXTURE_DIRECTORY, 'test-only-key.pem'));
export const TEST_CERTIFICATE = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'test-only-certificate.pem'),
);

export const TEST_CREDENTIALS = { username: 'sender', password: 'pässword' };

/** Starts a server on 127.0.0.1 that requires TLS and AUTH, and records what it receives. */
export async function startSmtpServer(options = {}) {
  const deliveries = [];
  const loginUsernames = [];
  const server = new SMTPServer({
    secure: true,
    key: TEST_KEY,
    cert: TEST_CERTIFICATE,
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth({ username, password }, _session, callback) {
      loginUsernames.push(username);
      if (username === TEST_CREDENTIALS.username && password === TEST_CREDENTIALS.password) {
        callback(null, { user: username });
      } else {
        callback(new Error('Invalid credentials'));
      }
    },
    async onData(stream, session, callback) {
      const rawMessage = (await buffer(stream)).toString();
      deliveries.push({
        rawMessage,
        isSecure: session.secure,
        senderAddress: session.envelope.mailFrom.address,
        recipientAddresses: session.envelope.rcptTo.map((recipient) => recipient.address),
      });
      callback();
    },
    ...options,
  });
  // Without a listener, a client that aborts the handshake would end the test process.
  const errors = [];
  server.on('error', (error) => errors.push(error));

  const sockets = [];
  server.server.on('connection', (socket) => sockets.push(socket));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    port: server.server.address().port,
    deliveries,
    loginUsernames,
    errors,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
