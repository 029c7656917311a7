import { importImage } from '../../src/state/attachments/importImage';
import { importPdf } from '../../src/state/attachments/importPdf';
import { createBackupFile } from '../../src/state/backup/createBackupFile';
import { dismissExportOffer } from '../../src/state/backup/exportOffer';
import { shareBackupFile } from '../../src/state/backup/shareBackupFile';
import { deleteAllData } from '../../src/state/deletion/deleteAllData';
import { acceptDisclaimer } from '../../src/state/disclaimer/acceptDisclaimer';
import { recordCurrentDifferences } from '../../src/state/discrepancies/recordCurrentDifferences';
import { FREE_ENTITLEMENT } from '../../src/state/entitlement/entitlementAtom';
import { storeEntitlement } from '../../src/state/entitlement/storeEntitlement';
import { loadStoredData } from '../../src/state/load/loadStoredData';
import { savePet } from '../../src/state/pets/savePet';
import { inspectSnapshot } from '../../src/state/recovery/inspectSnapshot';
import { keepOlderData } from '../../src/state/recovery/keepOlderData';
import { restoreSnapshot } from '../../src/state/recovery/restoreSnapshot';
import { takeSnapshot } from '../../src/state/recovery/takeSnapshot';
import { disableReminders, enableReminders } from '../../src/state/reminders/reminderSetting';
import { exportBytes, unwrapResult, restoreContent } from '../backup/backupActions';
import { writeAttachments } from '../backup/createFullContext';
import { createPet } from '../builders';
import type { TestContext } from '../createTestContext';
import type { CommandCase, CommandCases } from './commandCase';

/** Stores `value` under `key` and reloads, as a launch after that damage would. */
function damageKey(context: TestContext, key: string, value: string): void {
  context.services.recordStore.values.set(key, value);
  loadStoredData(context);
}

function replacePhoto(context: TestContext): void {
  writeAttachments(context.services, { 'new.jpg': Uint8Array.of(7, 8, 9) });
  unwrapResult(savePet(context, createPet({ photoUri: 'new.jpg' })));
}

/** Leaves the store one revision behind the newest snapshot. */
async function revertBehindSnapshot(context: TestContext): Promise<void> {
  const metaText = context.services.recordStore.values.get('meta') ?? '';
  unwrapResult(dismissExportOffer(context));
  await takeSnapshot(context);
  damageKey(context, 'meta', metaText);
}

function createRestoreCase(changeStore: (context: TestContext) => void): CommandCase {
  return async (context) => {
    const archive = await exportBytes(context, 'withAttachments');
    changeStore(context);
    return () => restoreContent(context, archive);
  };
}

/** The commands that change settings, files or the store as a whole. */
export const STORE_COMMAND_CASES: CommandCases = {
  'acceptDisclaimer on a fresh install': async (context) => {
    unwrapResult(await deleteAllData(context, 'DELETE'));
    return () => acceptDisclaimer(context);
  },
  storeEntitlement: (context) => () => storeEntitlement(context, FREE_ENTITLEMENT),
  recordCurrentDifferences: (context) => {
    damageKey(context, 'discrepancies', '{}');
    return () => recordCurrentDifferences(context);
  },
  enableReminders: (context) => () => enableReminders(context),
  disableReminders: async (context) => {
    unwrapResult(await enableReminders(context));
    return () => disableReminders(context);
  },
  dismissExportOffer: (context) => () => dismissExportOffer(context),

  importImage: (context) => () => importImage(context, 'ph://photo-1'),
  importPdf: (context) => {
    const uri = context.services.fileStore.getFileUri('temporary', 'picked.pdf');
    context.services.fileStore.writeFile(uri, '%PDF-1.7');
    return () => importPdf(context, { uri, name: 'Picked.pdf' });
  },

  createBackupFile: (context) => () => createBackupFile(context, 'withAttachments'),
  shareBackupFile: async (context) => {
    const file = unwrapResult(await createBackupFile(context, 'recordsOnly'));
    // The share succeeds even when its time cannot be stored, so the result is not compared.
    return async () => void (await shareBackupFile(context, file));
  },
  'restoreBackup over other records': createRestoreCase(replacePhoto),
  'restoreBackup over an unreadable collection': createRestoreCase((context) =>
    damageKey(context, 'claims', '{"cl'),
  ),
  'restoreBackup over an unreadable journal': createRestoreCase((context) =>
    damageKey(context, 'journal', '{"pr'),
  ),
  takeSnapshot: async (context) => {
    for (const name of ['Maple', 'Olive']) {
      await takeSnapshot(context);
      unwrapResult(savePet(context, createPet({ name, photoUri: 'photo.jpg' })));
    }
    return () => takeSnapshot(context);
  },
  restoreSnapshot: async (context) => {
    await revertBehindSnapshot(context);
    const snapshot = inspectSnapshot(context);
    if (snapshot === undefined) throw new Error('inspectSnapshot found no snapshot');
    return () => restoreSnapshot(context, snapshot);
  },
  keepOlderData: async (context) => {
    await revertBehindSnapshot(context);
    return () => keepOlderData(context);
  },
  deleteAllData: async (context) => {
    await takeSnapshot(context);
    return () => deleteAllData(context, 'DELETE');
  },
};
