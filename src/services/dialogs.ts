export type ConfirmationRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
};
