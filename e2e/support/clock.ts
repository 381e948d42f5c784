import type { Page } from '@playwright/test';

/** The app would correct a false clock by the server's, so that goes too. */
export async function setClock(page: Page, time: string) {
  await page.clock.install({ time: new Date(time) });
  await page.route('**/world/changes/*', async (route) => {
    const response = await route.fetch();
    const { 'content-type': contentType } = response.headers();
    await route.fulfill({ status: response.status(), contentType, body: await response.body() });
  });
}
