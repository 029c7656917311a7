export type PickImagesResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export type PhotoPage = { uris: string[]; nextCursor?: string };

/** iOS: the app lists the library and draws its own grid. */
export type GridPhotoLibrary = {
  kind: 'grid';
  requestAccess: () => Promise<'granted' | 'limited' | 'denied'>;
  /** Lists photos, newest first. */
  listPhotos: (cursor?: string) => Promise<PhotoPage>;
  /**
   * Lets a user with limited access change which photos the app can see. Resolves when the selection
   * changes, and stays pending otherwise, because iOS reports no dismissal.
   */
  editLimitedSelection: () => Promise<void>;
};

/** Android: the system picker, which needs no permission. */
export type SystemPickerPhotoLibrary = {
  kind: 'systemPicker';
  pickImages: (maxImageCount: number) => Promise<PickImagesResult>;
};

export type PhotoLibrary = GridPhotoLibrary | SystemPickerPhotoLibrary;
