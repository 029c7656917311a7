import type { Camera } from '../../src/services/camera';
import type { FileStore } from '../../src/services/fileStore';
import type { IdGenerator } from '../../src/services/idGenerator';
import type { ImageProcessor } from '../../src/services/imageProcessor';
import type { PhotoLibrary, PickImagesResult } from '../../src/services/photoLibrary';

export type FakePhotoLibrary = PhotoLibrary & {
  /** Applies to the `grid` kind only. */
  access: 'granted' | 'limited' | 'denied';
  /** The library's content. The system picker picks the first, or cancels when there is none. */
  photoUris: string[];
};

const PHOTO_PAGE_SIZE = 30;

export function createFakePhotoLibrary(kind: PhotoLibrary['kind']): FakePhotoLibrary {
  const methods: PhotoLibrary =
    kind === 'grid'
      ? {
          kind,
          requestAccess: async () => library.access,
          listPhotos: async (cursor = '0') => {
            const endIndex = Number(cursor) + PHOTO_PAGE_SIZE;
            return {
              uris: library.photoUris.slice(Number(cursor), endIndex),
              nextCursor: endIndex < library.photoUris.length ? String(endIndex) : undefined,
            };
          },
          editLimitedSelection: async () => undefined,
        }
      : {
          kind,
          pickImages: async () =>
            library.photoUris.length === 0
              ? { status: 'cancelled' }
              : { status: 'picked', uris: library.photoUris.slice(0, 1) },
        };
  const library: FakePhotoLibrary = {
    ...methods,
    access: 'granted',
    photoUris: ['ph://photo-1', 'ph://photo-2', 'ph://photo-3'],
  };
  return library;
}

export type FakeCamera = Camera & { nextResult: PickImagesResult | Error };

export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    nextResult: { status: 'picked', uris: ['file:///camera/photo.jpg'] },
    takePhoto: async () => {
      if (camera.nextResult instanceof Error) throw camera.nextResult;
      return camera.nextResult;
    },
  };
  return camera;
}

export type FakeImageProcessor = ImageProcessor & {
  requests: { sourceUri: string; maxEdgePixels: number }[];
  unreadableUris: string[];
};

/** The start marker and frame header of a 64 × 48 JPEG, which is all that pdf-lib reads. */
export const JPEG_HEADER = [0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0, 48, 0, 64, 1, 1, 0x11, 0];

/** Writes a JPEG header followed by `sourceUri`, so that each copy has distinct bytes. */
export function createFakeImageProcessor(
  fileStore: FileStore,
  idGenerator: IdGenerator,
): FakeImageProcessor {
  const processor: FakeImageProcessor = {
    requests: [],
    unreadableUris: [],
    createJpegCopy: async (sourceUri, maxEdgePixels) => {
      processor.requests.push({ sourceUri, maxEdgePixels });
      if (processor.unreadableUris.includes(sourceUri))
        throw new Error(`cannot decode image ${sourceUri}`);
      const uri = fileStore.getFileUri('temporary', `${idGenerator.createId()}.jpg`);
      fileStore.writeFile(
        uri,
        Uint8Array.of(...JPEG_HEADER, ...new TextEncoder().encode(sourceUri)),
      );
      return uri;
    },
  };
  return processor;
}
