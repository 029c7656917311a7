import type { KeyValueStore } from '../../services/keyValueStore';
import { discardFiles } from '../discardFiles';
import { STORAGE_KEYS } from '../storageKeys';
import { type ArchiveSource, listArchiveSources } from './archiveLayout';
import type { TaskOptions } from './progressTracker';
import { createTemporaryUri, type FileServices } from './temporaryFiles';
import { writeTextFile } from './writeTextFile';

type RawDataServices = FileServices & { recordStore: KeyValueStore };

/** Returns undefined also when the store does not open, so that the files are still exported. */
function readValue({ recordStore, logger }: RawDataServices, key: string): string | undefined {
  try {
    return recordStore.getString(key);
  } catch (error) {
    logger.logError('rawData.readFailed', error);
    return undefined;
  }
}

/** Writes a ZIP of every stored value, snapshot and attachment as it is, with no validation. */
export async function writeRawDataArchive(
  services: RawDataServices,
  uri: string,
  options: TaskOptions,
): Promise<void> {
  const { writeZip } = await import('./zip/writeZip');
  const { fileStore } = services;
  const valueSources: ArchiveSource[] = [];
  try {
    for (const key of STORAGE_KEYS) {
      const text = readValue(services, key);
      if (text === undefined) continue;
      const valueUri = createTemporaryUri(services);
      const sizeBytes = writeTextFile(fileStore, valueUri, text);
      valueSources.push({ entryName: `store/${key}.json`, uri: valueUri, sizeBytes });
    }
    const fileSources = (['snapshots', 'attachments'] as const).flatMap((directory) =>
      listArchiveSources(fileStore, directory, fileStore.listFileNames(directory)),
    );
    await writeZip(fileStore, uri, [...valueSources, ...fileSources], options);
  } finally {
    discardFiles(
      services,
      valueSources.map((source) => source.uri),
    );
  }
}
