import type { ImagePickerResult } from 'expo-image-picker';

import type { PickImagesResult } from '../../services/photoLibrary';
import { moveToTemporaryDirectory } from '../storage/appDirectories';

export async function getPickImagesResult(result: ImagePickerResult): Promise<PickImagesResult> {
  if (result.canceled) return { status: 'cancelled' };
  const uris = await Promise.all(result.assets.map(({ uri }) => moveToTemporaryDirectory(uri)));
  return { status: 'picked', uris };
}
