export interface Turn {
  visible: boolean;
  /** For the modal's `onShow` and `onDismiss`. */
  onChanged?: () => void;
}

/** Android and the browser can open and close any number of modals at once. */
export function useModalTurn(wanted: boolean, _depth: number): Turn {
  return { visible: wanted };
}

/** Closes the sheet under one that is closing too. */
export function afterTopModal(close: () => void): void {
  close();
}
