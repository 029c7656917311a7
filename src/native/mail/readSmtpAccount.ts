export type SmtpAccount = {
  host: string;
  port: number;
  username: string;
  password: string;
  fromAddress: string;
  supportAddress: string;
};

// Babel replaces each `process.env.EXPO_PUBLIC_*` expression with its value at build time.
declare const process: { env: Record<string, string | undefined> };

const IMPLICIT_TLS_PORT = 465;
const MAX_PORT = 65_535;

/** Returns undefined when a required variable was unset, or the port invalid, at build time. */
export function readSmtpAccount(): SmtpAccount | undefined {
  const host = process.env.EXPO_PUBLIC_SMTP_HOST;
  const port = Number(process.env.EXPO_PUBLIC_SMTP_PORT || IMPLICIT_TLS_PORT);
  const username = process.env.EXPO_PUBLIC_SMTP_USERNAME;
  const password = process.env.EXPO_PUBLIC_SMTP_PASSWORD;
  const fromAddress = process.env.EXPO_PUBLIC_SMTP_FROM_ADDRESS;
  const supportAddress = process.env.EXPO_PUBLIC_SUPPORT_ADDRESS;

  const isPortValid = Number.isInteger(port) && port > 0 && port <= MAX_PORT;
  if (!host || !isPortValid || !username || !password || !fromAddress || !supportAddress) {
    return undefined;
  }
  return { host, port, username, password, fromAddress, supportAddress };
}
