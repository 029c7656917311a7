import type { Collections } from '../../domain/records/collections';
import { discardFiles } from '../discardFiles';
import { hasEqualContent } from './hasEqualContent';
import { type TaskOptions, throwIfCancelled, yieldToEventLoop } from './progressTracker';
import { renameAttachments } from './renameAttachments';
import type { StagedBackup } from './stagedBackup';
import type { FileServices } from './temporaryFiles';

export type InstalledAttachments = {
  /** The backup's records, naming the installed files. */
  collections: Collections;
  /** The files that were added. The caller deletes them if `collections` is not committed. */
  addedFileUris: string[];
};

/**
 * Moves the staged files into the attachments directory without overwriting any. An equal file of
 * the same name is reused, and a different one makes the staged file take a new name.
 */
export async function installAttachments(
  services: FileServices,
  { backup, temporaryUris }: StagedBackup,
  options: TaskOptions,
): Promise<InstalledAttachments> {
  const { fileStore, idGenerator } = services;
  const addedFileUris: string[] = [];
  const newUris = new Map<string, string>();

  async function installAttachment(attachmentUri: string, temporaryUri: string): Promise<void> {
    let fileUri = fileStore.getFileUri('attachments', attachmentUri);
    if (fileStore.getSizeBytes(fileUri) !== undefined) {
      await yieldToEventLoop(options);
      if (hasEqualContent(fileStore, fileUri, temporaryUri)) return;
      const newUri = idGenerator.createId() + attachmentUri.slice(attachmentUri.lastIndexOf('.'));
      newUris.set(attachmentUri, newUri);
      fileUri = fileStore.getFileUri('attachments', newUri);
    }
    addedFileUris.push(fileUri);
    await fileStore.moveFile(temporaryUri, fileUri);
  }

  try {
    let installedCount = 0;
    for (const [attachmentUri, temporaryUri] of temporaryUris) {
      throwIfCancelled(options);
      await installAttachment(attachmentUri, temporaryUri);
      installedCount += 1;
      options.onProgress?.(installedCount / temporaryUris.size);
    }
    throwIfCancelled(options);
  } catch (error) {
    discardFiles(services, addedFileUris);
    throw error;
  }
  return { collections: renameAttachments(backup.collections, newUris), addedFileUris };
}
