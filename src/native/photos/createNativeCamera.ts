import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { Camera } from '../../services/camera';
import { getPickImagesResult } from './getPickImagesResult';

export function createNativeCamera(): Camera {
  return {
    takePhoto: async () => {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      return getPickImagesResult(await launchCameraAsync({ mediaTypes: ['images'] }));
    },
  };
}
