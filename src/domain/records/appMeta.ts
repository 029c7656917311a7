import { z } from '../zod';
import { instantSchema } from './valueSchemas';

export const appMetaSchema = z.object({
  schemaVersion: z.int().min(1),
  /** Incremented by every transaction. */
  revision: z.int().min(0),
  disclaimerAcceptedAt: instantSchema.optional(),
  areRemindersEnabled: z.boolean(),
  lastExportedAt: instantSchema.optional(),
  /** When the earliest change that no backup contains was made. */
  firstUnexportedChangeAt: instantSchema.optional(),
  exportPromptDismissedAt: instantSchema.optional(),
});

export type AppMeta = z.infer<typeof appMetaSchema>;
