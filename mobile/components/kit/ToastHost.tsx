/** A phone draws burnt's toasts itself. */
export function ToastHost(): null {
  return null;
}
