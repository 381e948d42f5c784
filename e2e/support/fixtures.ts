import type { OsmElement } from '@changing-table/core/osm';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { launchOptionsFor } from './chromium.ts';
import { openLine, type Line } from './line.ts';
import { catchLinks, watchForProblems } from './problems.ts';
import { startProduct, type Product } from './product.ts';

export { expect };

interface Fixtures {
  /** Starts a stand-in with these places, and the real server on a fresh database. */
  start: (places: OsmElement[], settings?: Record<string, string | undefined>) => Promise<Product>;
  /** Another user's browser, which shares nothing with `page`. */
  newBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** The links that the app opened in a new tab. None is followed. */
  openedLinks: string[];
  /** Lets page or console errors that match pass, in a test that causes them on purpose. */
  allowErrors: (pattern: RegExp) => void;
  problems: { seen: string[]; allowed: RegExp[] };
}

export const test = base.extend<Fixtures, { lines: { server: Line; osm: Line } }>({
  lines: [
    async ({}, use) => {
      const lines = { server: await openLine(), osm: await openLine() };
      await use(lines);
      lines.server.close();
      lines.osm.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ lines }, use) => use(launchOptionsFor(lines.osm.port)), { scope: 'worker' }],
  baseURL: ({ lines }, use) => use(lines.server.url),

  async start({ lines }, use) {
    const started: Product[] = [];
    await use(async (places, settings) => {
      const product = await startProduct(places, settings);
      started.push(product);
      lines.server.leadTo(product.server.url);
      lines.osm.leadTo(product.osm.url);
      return product;
    });
    lines.server.leadTo(null);
    lines.osm.leadTo(null);
    for (const product of started) await product.stop();
  },

  async problems({}, use) {
    const [seen, allowed]: [string[], RegExp[]] = [[], []];
    await use({ seen, allowed });
    const isAllowed = (problem: string) =>
      !problem.startsWith('Outside') && allowed.some((pattern) => pattern.test(problem));
    expect(seen.filter((problem) => !isAllowed(problem))).toEqual([]);
  },
  allowErrors: ({ problems }, use) => use((pattern) => void problems.allowed.push(pattern)),
  openedLinks: ({}, use) => use([]),

  async context({ context, problems, openedLinks }, use) {
    watchForProblems(context, problems.seen);
    await catchLinks(context, openedLinks);
    await use(context);
  },

  async newBrowser({ browser, problems, openedLinks }, use) {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      watchForProblems(context, problems.seen);
      await catchLinks(context, openedLinks);
      pages.push(await context.newPage());
      return pages.at(-1)!;
    });
    for (const page of pages) await page.context().close();
  },
});
