import { toCalendarDate } from '../../domain/dates/calendarDate';
import { createFormatter } from '../../domain/format/formatter';
import type { FailedAttachment } from '../../domain/packet/exhibit';
import { findPacketProblem, getPacketOptions } from '../../domain/packet/packetOptions';
import type { PacketProgress } from '../../domain/packet/packetProgress';
import { getPacketFileName, getPacketTitle } from '../../packet/getPacketTitle';
import type { PacketRequest } from '../../packet/packetContent';
import { getPageLayout } from '../../packet/pageLayout';
import type { LocalDocument } from '../../services/localDocument';
import type { CommandContext } from '../commandContext';
import type { CommandResult } from '../commandResult';
import {
  RECORD_NOT_FOUND,
  rejectInput,
  requirePro,
  succeed,
  WRITE_FAILED,
} from '../commandResults';
import { isProAtom } from '../entitlement/entitlementAtom';
import { earlierDeductibleUsesAtom } from '../reconciliation/explanationAtoms';
import { claimEvidenceAtom } from '../records/recordAtoms';
import { claimBundleAtom } from '../records/reconciliationAtoms';

export type GeneratedPacket = {
  document: LocalDocument;
  sizeBytes: number;
  pageCount: number;
  exhibitCount: number;
  failedAttachments: FailedAttachment[];
};

/** Writes the claim's packet, with its saved options, to the temporary directory. */
export async function generatePacket(
  { store, services }: CommandContext,
  claimId: string,
  onProgress: (progress: PacketProgress) => void = () => undefined,
): Promise<CommandResult<GeneratedPacket>> {
  if (!store.get(isProAtom)) return requirePro('appealPacket');
  const bundle = store.get(claimBundleAtom(claimId));
  if (bundle === undefined) return RECORD_NOT_FOUND;
  const request: PacketRequest = {
    ...bundle,
    evidenceItems: store.get(claimEvidenceAtom(claimId)),
    earlierDeductibleUses: store.get(earlierDeductibleUsesAtom(claimId)),
    options: getPacketOptions(bundle.claim),
    today: toCalendarDate(services.clock.getNow()),
    formatter: createFormatter(services.locale),
    layout: getPageLayout(services.locale.regionCode),
  };
  const problem = findPacketProblem(request.lines.length, request.evidenceItems, request.options);
  if (problem !== undefined) return rejectInput(problem);

  try {
    const { createPacketPdf } = await import('../../packet/createPacketPdf');
    const { pdfBytes, ...details } = await createPacketPdf(services, request, onProgress);
    const uri = services.fileStore.getFileUri('temporary', getPacketFileName(request));
    services.fileStore.writeFile(uri, pdfBytes);
    return succeed({
      ...details,
      document: { uri, mimeType: 'application/pdf', title: getPacketTitle(request) },
      sizeBytes: pdfBytes.length,
    });
  } catch (error) {
    services.logger.logError('packet.generateFailed', error);
    return WRITE_FAILED;
  }
}
