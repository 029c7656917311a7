export type ImageProcessor = {
  /**
   * Re-encodes the image as a JPEG without metadata, scaled down to `maxEdgePixels` on its long
   * edge when larger. Resolves to the URI of a temporary file that the caller moves or deletes.
   */
  createJpegCopy: (sourceUri: string, maxEdgePixels: number) => Promise<string>;
};
