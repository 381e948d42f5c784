import { loadSample } from '@changing-table/dev/sample/load-sample';
import type { Page } from '@playwright/test';
import { geolocationOf } from './places.ts';
import type { startProduct } from './product.ts';

/** Starts what `npm run dev` shows: the sample's tables and streets, with the user at its home. */
export async function startSample(start: typeof startProduct, page: Page, source?: string) {
  const { elements, basemap, home } = await loadSample(source);
  await page.context().setGeolocation(geolocationOf(home));
  return { ...(await start(elements, { BASEMAP: basemap })), home };
}
