/** Lets the app open with no connection. On a phone its files are installed already. */
export function prepareOfflineStart(): void {}
