/** Shows one short line. An error that needs more words is repeated on the screen. */
export type Toaster = {
  showSuccess: (title: string) => void;
  showError: (title: string) => void;
};
