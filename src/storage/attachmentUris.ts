import type { Collections } from '../domain/records/collections';

/** Returns the URI of every attachment file that a record in `collections` names. */
export function listAttachmentUris(
  collections: Pick<Collections, 'pets' | 'evidenceItems'>,
): Set<string> {
  const uris = new Set<string>();
  for (const pet of Object.values(collections.pets)) {
    if (pet.photoUri !== undefined) uris.add(pet.photoUri);
  }
  for (const item of Object.values(collections.evidenceItems)) {
    item.imageUris.forEach((uri) => uris.add(uri));
    item.pdfAttachments.forEach(({ uri }) => uris.add(uri));
  }
  return uris;
}
