/** Has the service worker store the app, so that it starts with no network from now on. */
export function prepareOfflineStart(): void {
  // Only a build has a service worker, and only HTTPS or localhost may run one. The app works without.
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
