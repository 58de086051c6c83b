export interface AlertOptions {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmationOptions extends AlertOptions {
  cancelLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export interface Dialogs {
  showAlert(options: AlertOptions): void;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  /** Confirms a completed action in a few words. Errors belong in an alert or on the screen. */
  showToast(text: string): void;
}
