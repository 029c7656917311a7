import { execFileSync } from 'node:child_process';

/** Returns the command's standard output. Throws, with its error output, on a non-zero exit code. */
export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}
