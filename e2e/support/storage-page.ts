import { fileURLToPath } from 'node:url';
import type { BrowserContext, Page } from '@playwright/test';
import { build } from 'esbuild';

const SCRIPT = `
  import { openDatabase } from './database.ts';
  import { secrets } from './secrets.ts';
  Object.assign(window, { database: openDatabase('user'), secrets });
`;

/** A tab on the app's origin that holds only its storage, as the globals `database` and `secrets`. */
export async function openStoragePage(context: BrowserContext): Promise<Page> {
  const resolveDir = fileURLToPath(new URL('../../app/src/platform/browser', import.meta.url));
  const { outputFiles } = await build({
    stdin: { contents: SCRIPT, resolveDir },
    bundle: true,
    write: false,
  });
  const body = `<link rel="icon" href="data:,"><script>${outputFiles[0]?.text}</script>`;

  const page = await context.newPage();
  await page.route('/storage', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/storage');
  return page;
}
