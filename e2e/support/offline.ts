import type { Page } from '@playwright/test';

/** Airplane mode, once the app can open without a connection. Needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.context().setOffline(true);
}
