import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs unchanged over this stand-in for its native module.
const nativeSockets = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startTLS: jest.fn(),
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
// The library reads its native module on import, so the import has to follow the assignment.
const { createNativeMailer } = jest.requireActual('./createNativeMailer');

const ENVIRONMENT = {
  EXPO_PUBLIC_SMTP_HOST: 'smtp.example.test',
  EXPO_PUBLIC_SMTP_USERNAME: 'sender',
  EXPO_PUBLIC_SMTP_PASSWORD: 'password',
  EXPO_PUBLIC_SMTP_FROM_ADDRESS: 'app@example.test',
  EXPO_PUBLIC_SUPPORT_ADDRESS: 'support@example.test',
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(process.env, ENVIRONMENT, { EXPO_PUBLIC_SMTP_PORT: '' });
});

afterEach(() => jest.useRealTimers());

function sendMessage() {
  const mailer = createNativeMailer({ logError: jest.fn(), clearLog: jest.fn() });
  return mailer.sendSupportMessage({ subject: 'A question', body: 'Hello' });
}

async function emitSocketEvent(eventName, payload = {}) {
  const [socketId] = nativeSockets.connect.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { id: socketId, ...payload });
  await jest.advanceTimersByTimeAsync(0);
}

const emitConnect = () => emitSocketEvent('connect', { connection: {} });
const emitData = (text) => emitSocketEvent('data', { data: btoa(text) });
const getWrittenTexts = () => nativeSockets.write.mock.calls.map(([, base64]) => atob(base64));

it.each(Object.keys(ENVIRONMENT))('reports notConfigured without %s', async (variableName) => {
  delete process.env[variableName];

  expect(await sendMessage()).toEqual({ ok: false, errorCode: 'notConfigured' });
  expect(nativeSockets.connect).not.toHaveBeenCalled();
});

it('reports notConfigured for a port that is not a number', async () => {
  process.env.EXPO_PUBLIC_SMTP_PORT = 'smtps';

  expect(await sendMessage()).toEqual({ ok: false, errorCode: 'notConfigured' });
});

it('requests TLS on port 465 with no option that weakens validation', () => {
  void sendMessage();

  expect(nativeSockets.startTLS.mock.lastCall[1]).toEqual({ host: 'smtp.example.test', port: 465 });
});

it('succeeds once the server accepts the message', async () => {
  const result = sendMessage();

  await emitConnect();
  for (const replyCode of [220, 250, 334, 334, 235, 250, 250, 354, 250]) {
    await emitData(`${replyCode} OK\r\n`);
  }

  expect(await result).toEqual({ ok: true });
  expect(getWrittenTexts().at(-1)).toBe('QUIT\r\n');
});

it('answers a greeting that arrives before the connect event only after that event', async () => {
  void sendMessage();

  await emitData('220 Ready\r\n');
  await emitConnect();

  expect(getWrittenTexts()).toEqual(['EHLO [127.0.0.1]\r\n']);
});

it('waits for the last line of a reply that arrives in parts', async () => {
  void sendMessage();
  await emitConnect();

  await emitData('220-Welcome\r\n22');
  expect(getWrittenTexts()).toEqual([]);

  await emitData('0 Ready\r\n');
  expect(getWrittenTexts()).toHaveLength(1);
});

it('reports connectionFailed when the handshake fails', async () => {
  const result = sendMessage();

  await emitSocketEvent('error', { error: 'Trust anchor for certification path not found.' });

  expect(await result).toEqual({ ok: false, errorCode: 'connectionFailed' });
});

it('reports connectionFailed when the server closes the socket', async () => {
  const result = sendMessage();
  await emitConnect();

  await emitSocketEvent('close', { hadError: false });

  expect(await result).toEqual({ ok: false, errorCode: 'connectionFailed' });
});

it('destroys a socket that does not connect within 20 seconds', async () => {
  const result = sendMessage();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ ok: false, errorCode: 'timeout' });
  expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
});
