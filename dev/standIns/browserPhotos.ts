import type { FileStore } from '../../src/services/fileStore';
import type { ImageProcessor } from '../../src/services/imageProcessor';
import { saveTemporaryFile } from './browserDocuments';

const PHOTO_COUNT = 45;

/** Draws a sheet of paper on a coloured desk, as a data URI. */
function drawSamplePhoto(index: number): string {
  const rows = Array.from({ length: 9 }, (_, rowIndex) => {
    const y = 280 + rowIndex * 44;
    const width = 140 + ((index * 37 + rowIndex * 53) % 120);
    return `<rect x="120" y="${y}" width="${width}" height="12" rx="6"/><rect x="420" y="${y}" width="60" height="12" rx="6"/>`;
  });
  const hue = (index * 47 + 25) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="hsl(${hue} 28% 62%)"/>
    <g transform="rotate(${(index % 5) * 2 - 4} 300 400)" fill="#c5c8c4">
      <rect x="80" y="110" width="440" height="600" rx="8" fill="#fdfcf8"/>
      <rect x="120" y="180" width="200" height="26" rx="8" fill="hsl(${hue} 40% 32%)"/>${rows.join('')}
    </g></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const SAMPLE_PHOTO_URIS = Array.from({ length: PHOTO_COUNT }, (_, index) =>
  drawSamplePhoto(index),
);

/** Re-encodes on a canvas. A source that is not a data URI is replaced by a drawn photo. */
export function createCanvasImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    createJpegCopy: async (sourceUri, maxEdgePixels) => {
      const image = new Image();
      image.src = sourceUri.startsWith('data:') ? sourceUri : drawSamplePhoto(sourceUri.length);
      await image.decode();
      const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      return saveTemporaryFile(
        fileStore,
        await canvas.convertToBlob({ type: 'image/jpeg' }),
        'jpg',
      );
    },
  };
}
