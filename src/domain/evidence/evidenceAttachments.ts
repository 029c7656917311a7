import type { EvidenceItem } from '../records/evidenceItem';

/** An image or a PDF. `name` is the picked file's name, or `Photo 2` for an image. */
export type Attachment = { kind: 'image' | 'pdf'; uri: string; name: string };

export type EvidenceAttachment = Attachment & { evidenceItemId: string; evidenceTitle: string };

export type AttachmentFields = Pick<EvidenceItem, 'imageUris' | 'pdfAttachments'>;

/** Lists the images, then the PDFs. */
export function listAttachments({ imageUris, pdfAttachments }: AttachmentFields): Attachment[] {
  return [
    ...imageUris.map((uri, index): Attachment => ({
      kind: 'image',
      uri,
      name: `Photo ${index + 1}`,
    })),
    ...pdfAttachments.map(({ uri, name }): Attachment => ({ kind: 'pdf', uri, name })),
  ];
}

export function listEvidenceAttachments(
  evidenceItems: readonly EvidenceItem[],
): EvidenceAttachment[] {
  return evidenceItems.flatMap((item) =>
    listAttachments(item).map((attachment) => ({
      ...attachment,
      evidenceItemId: item.id,
      evidenceTitle: item.title,
    })),
  );
}
