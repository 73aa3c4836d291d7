export function prepareOfflineStart(): void {
  // Browsers allow a service worker on HTTPS and localhost alone.
  if (__DEV__ || !window.isSecureContext) return;
  navigator.serviceWorker.register('/app/sw.js').catch(console.warn);
}
