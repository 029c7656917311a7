import tls from 'node:tls';

import PostalMime from 'postal-mime';

import { createSmtpMailer } from '../../src/native/mail/createSmtpMailer';
import { startSmtpServer, TEST_CERTIFICATE, TEST_CREDENTIALS } from './startSmtpServer';

const MESSAGE = { subject: 'A question', body: 'Hello' };

let server;

afterEach(() => server.stop());

function sendMessage(message, { password, replyTimeoutMs = 20_000, ca = TEST_CERTIFICATE } = {}) {
  const mailer = createSmtpMailer({
    account: {
      host: '127.0.0.1',
      port: server.port,
      username: TEST_CREDENTIALS.username,
      password: password ?? TEST_CREDENTIALS.password,
      fromAddress: 'app@example.test',
      supportAddress: 'support@example.test',
    },
    connectSocket: ({ host, port }) => tls.connect({ host, port, ca }),
    replyTimeoutMs,
    logger: { logError: jest.fn(), clearLog: jest.fn() },
  });
  return mailer.sendSupportMessage(message);
}

async function deliverAndParse(message) {
  server = await startSmtpServer();
  await sendMessage(message);
  return PostalMime.parse(server.deliveries[0].rawMessage);
}

describe('delivery', () => {
  it.each(['PLAIN', 'LOGIN'])('delivers over TLS after AUTH %s', async (authMethod) => {
    server = await startSmtpServer({ authMethods: [authMethod] });

    const result = await sendMessage(MESSAGE);

    expect(result).toEqual({ ok: true });
    expect(server.deliveries).toMatchObject([
      {
        isSecure: true,
        senderAddress: 'app@example.test',
        recipientAddresses: ['support@example.test'],
      },
    ]);
  });

  it('sets the reply address', async () => {
    const email = await deliverAndParse({ ...MESSAGE, replyToAddress: "o'neil+pets@example.test" });

    expect(email.replyTo).toMatchObject([{ address: "o'neil+pets@example.test" }]);
  });

  it('sends no header that describes the device', async () => {
    const email = await deliverAndParse(MESSAGE);

    expect(email.headers.map((header) => header.key).sort()).toEqual([
      'content-transfer-encoding',
      'content-type',
      'date',
      'from',
      'mime-version',
      'subject',
      'to',
    ]);
  });

  it('preserves non-Latin text', async () => {
    const text = 'Вопрос о страховке 🐕🐈🐕🐈🐕🐈🐕🐈🐕🐈 ポチの請求 مرحبا';

    const email = await deliverAndParse({ subject: text, body: text });

    expect(email).toMatchObject({ subject: text, text });
  });

  it('keeps a subject with line breaks inside the subject header', async () => {
    const email = await deliverAndParse({ ...MESSAGE, subject: 'Hi\r\nBcc: other@example.test' });

    expect(email.subject).toBe('Hi Bcc: other@example.test');
    expect(email.bcc).toBeUndefined();
  });

  it('preserves a body line that is a single dot', async () => {
    const email = await deliverAndParse({ ...MESSAGE, body: 'One\n.\nQUIT\n..two' });

    expect(email.text.split(/\r?\n/)).toEqual(['One', '.', 'QUIT', '..two']);
  });

  it('keeps every line within 76 characters for the longest input', async () => {
    server = await startSmtpServer();

    await sendMessage({ subject: '🐕'.repeat(100), body: '犬'.repeat(10_000) });

    const lines = server.deliveries[0].rawMessage.split('\r\n');
    expect(lines.filter((line) => line.length > 76)).toEqual([]);
  });
});

describe('failure', () => {
  it('refuses a reply address that contains a line break', async () => {
    server = await startSmtpServer();

    const result = await sendMessage({
      ...MESSAGE,
      replyToAddress: 'me@example.test\r\nBcc: other@example.test',
    });

    expect(result).toEqual({ ok: false, errorCode: 'refused' });
    expect(server.deliveries).toEqual([]);
  });

  it('reports a refused login', async () => {
    server = await startSmtpServer();

    const result = await sendMessage(MESSAGE, { password: 'incorrect' });

    expect(result).toEqual({ ok: false, errorCode: 'refused' });
  });

  it('reports a refused recipient', async () => {
    server = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Unknown recipient')),
    });

    expect(await sendMessage(MESSAGE)).toEqual({ ok: false, errorCode: 'refused' });
  });

  it('reports a message that is refused after its last line', async () => {
    server = await startSmtpServer({
      onData: (stream, _session, callback) =>
        stream.resume().on('end', () => callback(new Error('Mailbox full'))),
    });

    expect(await sendMessage(MESSAGE)).toEqual({ ok: false, errorCode: 'refused' });
  });

  it('reports a connection that drops before the message is accepted', async () => {
    server = await startSmtpServer({
      onData: (stream) => stream.once('data', () => server.dropConnections()),
    });

    expect(await sendMessage(MESSAGE)).toEqual({ ok: false, errorCode: 'connectionFailed' });
  });

  it.each(['onConnect', 'onAuth', 'onRcptTo', 'onData'])(
    'times out when the server sends no reply in %s',
    async (handlerName) => {
      server = await startSmtpServer({ [handlerName]: jest.fn() });

      const result = await sendMessage(MESSAGE, { replyTimeoutMs: 400 });

      expect(result).toEqual({ ok: false, errorCode: 'timeout' });
    },
  );

  it('sends no credentials to a server with an untrusted certificate', async () => {
    server = await startSmtpServer();

    const result = await sendMessage(MESSAGE, { ca: [] });

    expect(result).toEqual({ ok: false, errorCode: 'connectionFailed' });
    expect(server.loginUsernames).toEqual([]);
  });
});
