import { SIGNED_IN_PATH } from './sign-in.ts';

const OPEN_TABS = 'open-tabs';

/**
 * Keeps the app's own files for opening with no connection. A new version downloads in the
 * background and takes over at the next launch, so none is swapped in under a running tab.
 */
export async function keepOfflineCopy(): Promise<void> {
  // A reload would lose the sign-in code, which by then is only in memory.
  const signingIn = location.pathname === SIGNED_IN_PATH;
  const { serviceWorker, locks } = navigator;
  const update = (await serviceWorker.getRegistration())?.waiting;
  const alone = await locks.request(OPEN_TABS, { ifAvailable: true }, (lock) => lock !== null);
  void locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => {}));

  if (update && alone && !signingIn) {
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  } else {
    await serviceWorker.register('/service-worker.js');
  }
}
