import { File, Paths } from 'expo-file-system';
import { logger } from 'react-native-logs';

import type { Logger } from '../../services/logger';

const MAX_LINE_COUNT = 200;
/** A name or code with any other shape could be a message, which can quote user data. */
const IDENTIFIER_PATTERN = /^[\w.:-]{1,64}$/;

function describeError(error: unknown): string {
  if (typeof error !== 'object' || error === null) return typeof error;
  return ['name' in error && error.name, 'code' in error && error.code]
    .filter((value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value))
    .join(' ');
}

function getLogFile(): File {
  return new File(Paths.document, 'errors.log');
}

export function createNativeLogger(): Logger {
  let unsavedLines: string[] = [];

  function appendLine({ msg: line }: { msg: string }): void {
    const newLines = [...unsavedLines, line].slice(-MAX_LINE_COUNT);
    try {
      const file = getLogFile();
      const savedLines = file.exists ? file.textSync().split('\n') : [];
      file.write([...savedLines, ...newLines].slice(-MAX_LINE_COUNT).join('\n'));
      unsavedLines = [];
    } catch {
      // Callers are already handling an error, often a full disk. The next entry retries the write.
      unsavedLines = newLines;
    }
  }

  const log = logger.createLogger({ transport: appendLine, dateFormat: 'iso', printLevel: false });

  return {
    logError: (eventName, error) => log.error(eventName, describeError(error)),
    clearLog: () => {
      unsavedLines = [];
      const file = getLogFile();
      if (file.exists) file.delete();
    },
  };
}
