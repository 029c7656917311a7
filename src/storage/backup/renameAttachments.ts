import type { Collections } from '../../domain/records/collections';

function mapRecords<StoredRecord>(
  recordsById: Record<string, StoredRecord>,
  mapRecord: (record: StoredRecord) => StoredRecord,
): Record<string, StoredRecord> {
  return Object.fromEntries(
    Object.entries(recordsById).map(([id, record]) => [id, mapRecord(record)]),
  );
}

/** Returns `collections` with each attachment URI that is a key of `newUris` replaced by its value. */
export function renameAttachments(
  collections: Collections,
  newUris: Map<string, string>,
): Collections {
  if (newUris.size === 0) return collections;
  const getNewUri = (uri: string): string => newUris.get(uri) ?? uri;

  return {
    ...collections,
    pets: mapRecords(collections.pets, (pet) =>
      pet.photoUri === undefined ? pet : { ...pet, photoUri: getNewUri(pet.photoUri) },
    ),
    claims: mapRecords(collections.claims, (claim) => {
      if (claim.packetOptions === undefined) return claim;
      const excludedAttachmentUris = claim.packetOptions.excludedAttachmentUris.map(getNewUri);
      return { ...claim, packetOptions: { ...claim.packetOptions, excludedAttachmentUris } };
    }),
    evidenceItems: mapRecords(collections.evidenceItems, (item) => ({
      ...item,
      imageUris: item.imageUris.map(getNewUri),
      pdfAttachments: item.pdfAttachments.map((pdf) => ({ ...pdf, uri: getNewUri(pdf.uri) })),
    })),
  };
}
