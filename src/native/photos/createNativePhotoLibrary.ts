import { Platform } from 'react-native';

import type { PhotoLibrary } from '../../services/photoLibrary';
import { createGridPhotoLibrary } from './createGridPhotoLibrary';
import { createSystemPickerPhotoLibrary } from './createSystemPickerPhotoLibrary';

// Listing photos on Android needs READ_MEDIA_IMAGES, which Google Play grants only to gallery apps.
export function createNativePhotoLibrary(): PhotoLibrary {
  return Platform.OS === 'ios' ? createGridPhotoLibrary() : createSystemPickerPhotoLibrary();
}
