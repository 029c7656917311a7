import { toCalendarDate } from '../../domain/dates/calendarDate';
import { createFormatter } from '../../domain/format/formatter';
import { findPacketProblem, getPacketOptions } from '../../domain/packet/packetOptions';
import { getPacketFileName, getPacketTitle } from '../../packet/getPacketTitle';
import type { PacketRecords, PacketRequest } from '../../packet/packetContent';
import { getPageLayout } from '../../packet/pageLayout';
import type { PacketSummary } from '../../packet/writePacketPdf';
import type { LocalDocument } from '../../services/localDocument';
import type { DeviceServices } from '../../services/services';
import { yieldToEventLoop } from '../../storage/backup/progressTracker';
import { createTemporaryUri } from '../../storage/backup/temporaryFiles';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandContext } from '../commandContext';
import { createSuccess, RECORD_NOT_FOUND, rejectInput, requirePro } from '../commandResult';
import { isProAtom } from '../entitlement/entitlementAtom';
import { runFileTask, type TaskOptions, type TaskResult } from '../files/runFileTask';
import { packetRecordsAtom } from './packetRecordsAtom';

export type GeneratedPacket = PacketSummary & {
  document: LocalDocument;
  sizeBytes: number;
  /** The value of `packetRecordsAtom` that was printed. */
  records: PacketRecords;
};

/** The file gets its name last, so a failed or cancelled run never replaces a finished packet. */
async function writePacketFile(
  services: DeviceServices,
  request: PacketRequest,
  uri: string,
  taskOptions: TaskOptions,
): Promise<PacketSummary> {
  const { writePacketPdf } = await import('../../packet/writePacketPdf');
  const partialUri = createTemporaryUri(services);
  try {
    const fileWriter = services.fileStore.openWriter(partialUri);
    const summary = await writePacketPdf(services, request, fileWriter, (fraction) => {
      taskOptions.onProgress?.(fraction);
      return yieldToEventLoop(taskOptions);
    }).finally(() => fileWriter.close());
    await services.fileStore.moveFile(partialUri, uri);
    return summary;
  } catch (error) {
    discardFiles(services, [partialUri]);
    throw error;
  }
}

/** Writes the claim's packet, with its saved options, to the temporary directory. */
export function generatePacket(
  context: CommandContext,
  claimId: string,
  taskOptions: TaskOptions = {},
): Promise<TaskResult<GeneratedPacket>> {
  const { store, services } = context;
  return runFileTask(context, 'packet.generateFailed', taskOptions, async () => {
    if (!store.get(isProAtom)) return requirePro('appealPacket');
    const records = store.get(packetRecordsAtom(claimId));
    if (records === undefined) return RECORD_NOT_FOUND;
    const options = getPacketOptions(records.claim);
    const problem = findPacketProblem(records.lines.length, records.evidenceItems, options);
    if (problem !== undefined) return rejectInput(problem);

    const request: PacketRequest = {
      ...records,
      options,
      today: toCalendarDate(services.clock.getNow()),
      formatter: createFormatter(services.locale),
      layout: getPageLayout(services.locale.regionCode),
    };
    const uri = services.fileStore.getFileUri('temporary', getPacketFileName(records));
    const summary = await writePacketFile(services, request, uri, taskOptions);
    return createSuccess({
      ...summary,
      document: { uri, mimeType: 'application/pdf', title: getPacketTitle(records) },
      sizeBytes: services.fileStore.getSizeBytes(uri) ?? 0,
      records,
    });
  });
}
