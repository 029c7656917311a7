export type IdGenerator = {
  /** Returns a unique id that is also valid as a file name. */
  createId: () => string;
};
