import { type BackupKind, createBackupFile } from '../../src/state/backup/createBackupFile';
import { pickBackup } from '../../src/state/backup/pickBackup';
import { restoreBackup } from '../../src/state/backup/restoreBackup';
import type { TaskOptions, TaskResult } from '../../src/state/files/runFileTask';
import type { TestContext } from '../createTestContext';

export function unwrapResult<Value>(result: TaskResult<Value>): Value {
  if (!result.ok) throw new Error(`expected success, received ${JSON.stringify(result)}`);
  return result.value;
}

export async function exportBytes(context: TestContext, kind: BackupKind): Promise<Uint8Array> {
  const { fileStore } = context.services;
  const { document } = unwrapResult(await createBackupFile(context, kind));
  const content = await fileStore.readBytes(document.uri);
  fileStore.deleteFile(document.uri);
  return content;
}

export async function exportText(context: TestContext): Promise<string> {
  return Buffer.from(await exportBytes(context, 'recordsOnly')).toString();
}

/** Picks a file with `content` and restores it if it is valid. */
export async function restoreContent(
  context: TestContext,
  content: string | Uint8Array,
  options?: TaskOptions,
): Promise<TaskResult> {
  context.services.documentPicker.nextDocument = { name: 'backup', content };
  const result = await pickBackup(context, options);
  return result.ok ? restoreBackup(context, result.value, options) : result;
}

export function readAttachments({ services }: TestContext): Record<string, Uint8Array | undefined> {
  const { fileStore } = services;
  return Object.fromEntries(
    fileStore
      .listFileNames('attachments')
      .map((uri) => [uri, fileStore.files.get(fileStore.getFileUri('attachments', uri))]),
  );
}

/** Copies every stored value and file, for comparison with a later state. */
export function captureDevice({ services }: TestContext): unknown {
  return { values: new Map(services.recordStore.values), files: new Map(services.fileStore.files) };
}
