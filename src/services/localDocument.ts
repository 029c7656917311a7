/** A file of the app, with an ASCII file name. */
export type LocalDocument = {
  uri: string;
  mimeType: 'application/pdf' | 'application/json' | 'application/zip';
  title: string;
};
