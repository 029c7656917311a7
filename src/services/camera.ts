import type { PickImagesResult } from './photoLibrary';

export type Camera = {
  /** Requests permission when needed. Rejects when the camera fails or is absent. */
  takePhoto: () => Promise<PickImagesResult>;
};
