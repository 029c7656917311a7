import { toCalendarDate } from '../../domain/dates/calendarDate';
import type { LocalDocument } from '../../services/localDocument';
import type { DeviceServices } from '../../services/services';
import { discardFiles } from '../../storage/discardFiles';

/**
 * Creates `<baseName>-<date>.<extension>` in the temporary directory with `writeFile`. The file
 * stays until the next launch, because a share target can read it after the sheet closes.
 */
export async function createExportDocument(
  services: DeviceServices,
  baseName: string,
  extension: 'json' | 'zip',
  writeFile: (uri: string) => unknown,
): Promise<LocalDocument> {
  const fileName = `${baseName}-${toCalendarDate(services.clock.getNow())}.${extension}`;
  const uri = services.fileStore.getFileUri('temporary', fileName);
  try {
    await writeFile(uri);
  } catch (error) {
    discardFiles(services, [uri]);
    throw error;
  }
  return { uri, mimeType: `application/${extension}`, title: fileName };
}
