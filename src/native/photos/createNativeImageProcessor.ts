import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../../services/imageProcessor';
import { moveToTemporaryDirectory } from '../storage/appDirectories';

const JPEG_QUALITY = 0.8;

async function createJpegCopy(sourceUri: string, maxEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo takes tens of megabytes, too much to leave to the garbage collector.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const isLandscape = image.width >= image.height;
      context.resize(isLandscape ? { width: maxEdgePixels } : { height: maxEdgePixels });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await moveToTemporaryDirectory(uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createNativeImageProcessor(): ImageProcessor {
  return { createJpegCopy };
}
