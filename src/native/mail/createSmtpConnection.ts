import { SmtpError } from './SmtpError';

/** The members that the TLS sockets of react-native-tcp-socket and of Node have in common. */
export type TlsSocket = {
  on(eventName: 'secureConnect' | 'close', listener: () => void): unknown;
  on(eventName: 'data', listener: (chunk: { toString: () => string }) => void): unknown;
  on(eventName: 'error', listener: (error: Error) => void): unknown;
  write(text: string): unknown;
  end(text: string): unknown;
  destroy(): unknown;
};

/** The methods that wait for a reply resolve with its text, or reject with an `SmtpError`. */
export type SmtpConnection = {
  readGreeting: () => Promise<string>;
  sendCommand: (command: string, expectedCode: number) => Promise<string>;
  close: () => void;
};

type SmtpReply = { code: number; text: string };

// A reply is any number of `250-text` lines and then one `250 text` line.
const LAST_REPLY_LINE_PATTERN = /^(\d{3})( .*)?\r\n/m;

/** Exchanges commands and replies on `socket`, waiting at most `timeoutMs` for each reply. */
export function createSmtpConnection(socket: TlsSocket, timeoutMs: number): SmtpConnection {
  let unreadText = '';
  let isSecure = false;
  let failure: SmtpError | undefined;
  let notifyReader: (() => void) | undefined;

  function recordFailure(error: SmtpError): void {
    failure ??= error;
    notifyReader?.();
  }

  socket.on('secureConnect', () => {
    isSecure = true;
    notifyReader?.();
  });
  socket.on('data', (chunk) => {
    unreadText += chunk.toString();
    notifyReader?.();
  });
  socket.on('error', (error) => recordFailure(new SmtpError('connectionFailed', error.message)));
  socket.on('close', () => recordFailure(new SmtpError('connectionFailed', 'the socket closed')));

  // On Android the greeting can arrive before `secureConnect`, and a write at that time throws.
  function takeReply(): SmtpReply | undefined {
    const lastLine = isSecure ? LAST_REPLY_LINE_PATTERN.exec(unreadText) : null;
    if (!lastLine) return undefined;
    const text = unreadText.slice(0, lastLine.index + lastLine[0].length);
    unreadText = unreadText.slice(text.length);
    return { code: Number(lastLine[1]), text };
  }

  async function waitForReply(): Promise<SmtpReply> {
    let reply = takeReply();
    while (!reply) {
      if (failure) throw failure;
      await new Promise<void>((resolve) => (notifyReader = resolve));
      reply = takeReply();
    }
    return reply;
  }

  async function readReply(expectedCode: number): Promise<string> {
    const timeoutId = setTimeout(
      () => recordFailure(new SmtpError('timeout', `no reply within ${timeoutMs} ms`)),
      timeoutMs,
    );
    const reply = await waitForReply().finally(() => clearTimeout(timeoutId));
    // Only the first digit decides the result: 251, for example, accepts a recipient as 250 does.
    if (Math.floor(reply.code / 100) !== Math.floor(expectedCode / 100)) {
      throw new SmtpError('refused', `expected reply ${expectedCode}, received ${reply.code}`);
    }
    return reply.text;
  }

  return {
    readGreeting: () => readReply(220),
    sendCommand: (command, expectedCode) => {
      if (failure) return Promise.reject(failure);
      socket.write(`${command}\r\n`);
      return readReply(expectedCode);
    },
    close: () => {
      if (failure) socket.destroy();
      else socket.end('QUIT\r\n');
    },
  };
}
