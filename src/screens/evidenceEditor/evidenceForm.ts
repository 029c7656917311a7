import type { UseFormReturn } from 'react-hook-form';

import { evidenceInputSchema } from '../../domain/evidence/evidenceInput';
import { optionalDateSchema, optionalNoteSchema } from '../../domain/input/textSchemas';
import type { EvidenceItem } from '../../domain/records/evidenceItem';
import type { z } from '../../domain/zod';

export const evidenceFormSchema = evidenceInputSchema.extend({
  dueDate: optionalDateSchema,
  notes: optionalNoteSchema,
});

type EvidenceFormValues = z.input<typeof evidenceFormSchema>;

export type EvidenceForm = UseFormReturn<
  EvidenceFormValues,
  unknown,
  z.output<typeof evidenceFormSchema>
>;

export function toEvidenceFormValues(item: EvidenceItem | undefined): EvidenceFormValues {
  return {
    title: item?.title ?? '',
    owner: item?.owner ?? 'me',
    dueDate: item?.dueDate ?? '',
    done: item?.done ?? false,
    notes: item?.notes ?? '',
    imageUris: item?.imageUris ?? [],
    pdfAttachments: item?.pdfAttachments ?? [],
  };
}
