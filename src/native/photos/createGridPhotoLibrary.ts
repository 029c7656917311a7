import {
  CameraRoll,
  cameraRollEventEmitter,
  iosRefreshGallerySelection,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import type { EventSubscription } from 'react-native';

import type { GridPhotoLibrary, PhotoPage } from '../../services/photoLibrary';

const PAGE_SIZE = 90;

async function listPhotos(cursor?: string): Promise<PhotoPage> {
  const page = await CameraRoll.getPhotos({ first: PAGE_SIZE, after: cursor, assetType: 'Photos' });
  return {
    uris: page.edges.map((edge) => edge.node.image.uri),
    // The last page also has an `end_cursor`.
    nextCursor: page.page_info.has_next_page ? page.page_info.end_cursor : undefined,
  };
}

/** For iOS only: the library's permission functions throw on Android. */
export function createGridPhotoLibrary(): GridPhotoLibrary {
  let selectionSubscription: EventSubscription | undefined;

  // The native call resolves when the picker opens. Only a changed selection is reported later.
  function editLimitedSelection(): Promise<void> {
    return new Promise((resolve, reject) => {
      selectionSubscription?.remove();
      selectionSubscription = cameraRollEventEmitter.addListener('onLibrarySelectionChange', () => {
        selectionSubscription?.remove();
        selectionSubscription = undefined;
        resolve();
      });
      iosRefreshGallerySelection().catch(reject);
    });
  }

  return {
    kind: 'grid',
    requestAccess: async () => {
      const status = await iosRequestReadWriteGalleryPermission();
      return status === 'granted' || status === 'limited' ? status : 'denied';
    },
    listPhotos,
    editLimitedSelection,
  };
}
