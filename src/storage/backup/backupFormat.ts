import { z } from '../../domain/zod';
import { migrateData } from '../migrations/migrateData';
import type { StoredData } from '../storedData';
import { describeSchemaError } from '../validation/describeSchemaError';
import { importedInstantSchema } from '../validation/importedInstantSchema';
import { InvalidDataError } from '../validation/invalidDataError';
import { isJsonObject } from '../validation/isJsonObject';

/** The content of a backup or snapshot. `meta.schemaVersion` is the version of the format. */
export type Backup = StoredData & { createdAt: string };

const FORMAT_NAME = 'pet-insurance-claim-tracker-backup';

/** What a decoder substitutes for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({
  createdAt: importedInstantSchema,
  meta: z.object({ schemaVersion: z.int().min(1) }),
});

const FOREIGN_FILE_MESSAGE = 'It isn’t a backup from this app.';
const ENCODING_MESSAGE =
  'It isn’t UTF-8 text. If it was saved again on a computer, use the original.';

export function serializeBackup({ createdAt, meta, collections }: Backup): string {
  const text = JSON.stringify({ format: FORMAT_NAME, createdAt, meta, collections }, null, '\t');
  // With the user's own U+FFFD escaped, a literal one in a file always marks a wrong encoding.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function describeSyntaxError(text: string): string {
  if (text.includes(FORMAT_NAME))
    return 'It is cut off or isn’t valid JSON. Try another copy of it.';
  if (text.trim() === '') return 'It is empty.';
  const isUtf16 = text.replaceAll('\0', '').includes(FORMAT_NAME);
  return isUtf16 ? ENCODING_MESSAGE : FOREIGN_FILE_MESSAGE;
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new InvalidDataError(describeSyntaxError(text), { cause: error });
  }
}

/** Parses, migrates and validates a backup. Throws `InvalidDataError` for the first problem. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (!isJsonObject(json) || json.format !== FORMAT_NAME) {
    throw new InvalidDataError(FOREIGN_FILE_MESSAGE);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) throw new InvalidDataError(ENCODING_MESSAGE);

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidDataError(`It ${describeSchemaError(header.error)}.`);

  const { createdAt, meta } = header.data;
  const result = migrateData(
    { meta: json.meta, collections: json.collections },
    meta.schemaVersion,
  );
  if (!result.ok) throw new InvalidDataError(result.message);
  return { createdAt, ...result.value };
}
