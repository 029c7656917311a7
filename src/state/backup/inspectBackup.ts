import { type RecordSummary, summarizeRecords } from '../../domain/backup/recordSummary';
import type { FileStore } from '../../services/fileStore';
import { listAttachmentUris } from '../../storage/attachmentUris';
import { stageBackupFile } from '../../storage/backup/stageBackupFile';
import type { StagedBackup } from '../../storage/backup/stagedBackup';
import { discardFiles } from '../../storage/discardFiles';
import type { CommandContext } from '../commandContext';
import { createSuccess } from '../commandResult';
import { runFileTask, type TaskOptions, type TaskResult } from '../files/runFileTask';

/** A valid backup that is ready for `restoreBackup`, or else for `discardInspectedBackup`. */
export type InspectedBackup = {
  staged: StagedBackup;
  createdAt: string;
  records: RecordSummary;
  /** The attachments that the file contains. */
  attachmentCount: number;
  /** The attachments that its records name and that neither the file nor the device has. */
  missingAttachmentCount: number;
};

export function describeStagedBackup(fileStore: FileStore, staged: StagedBackup): InspectedBackup {
  const { backup, temporaryUris } = staged;
  const existingUris = new Set(fileStore.listFileNames('attachments'));
  const missingUris = Array.from(listAttachmentUris(backup.collections)).filter(
    (uri) => !temporaryUris.has(uri) && !existingUris.has(uri),
  );
  return {
    staged,
    createdAt: backup.createdAt,
    records: summarizeRecords(backup.collections),
    attachmentCount: temporaryUris.size,
    missingAttachmentCount: missingUris.length,
  };
}

/** Validates all of the picker's copy at `temporaryUri`, then deletes it. Changes no stored data. */
export async function inspectBackup(
  context: CommandContext,
  temporaryUri: string,
  options: TaskOptions = {},
): Promise<TaskResult<InspectedBackup>> {
  const { services } = context;
  const result = await runFileTask(context, 'backup.inspectionFailed', options, async () => {
    const staged = await stageBackupFile(services, temporaryUri, options);
    return createSuccess(describeStagedBackup(services.fileStore, staged));
  });
  discardFiles(services, [temporaryUri]);
  return result;
}

export function discardInspectedBackup(
  { services }: CommandContext,
  { staged }: InspectedBackup,
): void {
  discardFiles(services, staged.temporaryUris.values());
}
