/** Data or a file that the app refuses. `message` is for the user and can quote their text. */
export class InvalidDataError extends Error {
  override name = 'InvalidDataError';
}
