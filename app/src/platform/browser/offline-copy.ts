const OPEN_TABS = 'open-tabs';

/**
 * Keeps the app's own files for opening with no connection. A new version downloads in the
 * background, and takes over once every tab is closed or the only one is reloaded.
 */
export async function keepOfflineCopy(): Promise<void> {
  const { serviceWorker, locks } = navigator;
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const update = (await serviceWorker.getRegistration())?.waiting;
  const alone = await locks.request(OPEN_TABS, { ifAvailable: true }, (lock) => lock !== null);
  void locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));

  if (update && alone && arrival?.type === 'reload') {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await serviceWorker.register('/service-worker.js');
  }
}
