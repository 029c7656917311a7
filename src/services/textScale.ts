export type TextScale = {
  /** A hook that returns the user's text size setting, where 1 is the default size. */
  useFontScale: () => number;
};
