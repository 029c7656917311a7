import { launchImageLibraryAsync } from 'expo-image-picker';

import type { SystemPickerPhotoLibrary } from '../../services/photoLibrary';
import { getPickImagesResult } from './getPickImagesResult';

export function createSystemPickerPhotoLibrary(): SystemPickerPhotoLibrary {
  return {
    kind: 'systemPicker',
    pickImages: async (maxImageCount) => {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxImageCount > 1,
        selectionLimit: maxImageCount,
      });
      return getPickImagesResult(result);
    },
  };
}
