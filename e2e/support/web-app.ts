import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CLIENT_ID } from '@changing-table/dev/client-id';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const WEB_APP = join(ROOT, 'app/.cache/tested-web-app');
/** A loopback name with no port, so that one build serves stand-ins on any port. */
export const OSM_URL = 'http://osm.localhost';

const SETTINGS = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SERVER_URL: '',
  EXPO_PUBLIC_OSM_API_URL: OSM_URL,
  EXPO_PUBLIC_OSM_WEB_URL: OSM_URL,
  EXPO_PUBLIC_OSM_CLIENT_ID: CLIENT_ID,
  EXPO_PUBLIC_TILES_URL: '/tiles.json',
};

const SOURCES = [
  'package-lock.json',
  'core/src',
  'app/app.config.ts',
  'app/assets',
  'app/index.web.tsx',
  'app/public',
  'app/scripts',
  'app/src',
];

/** Builds the production web entry with loopback addresses, unless nothing has changed. */
export async function buildWebApp(): Promise<void> {
  const stampFile = `${WEB_APP}.stamp`;
  const stamp = stampOfSources();
  if (stamp === (await readFile(stampFile, 'utf8').catch(() => null))) return;

  console.error('Building the web app…');
  await rm(stampFile, { force: true });
  const build = ['app/scripts/build-web.mts', '--out', WEB_APP, '--brotli-quality', '4'];
  const { status } = spawnSync(process.execPath, ['--import', 'tsx', ...build], {
    cwd: ROOT,
    env: { ...process.env, ...SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) throw new Error('The web app did not build.');
  await writeFile(stampFile, stamp);
}

function stampOfSources(): string {
  const hash = createHash('sha256').update(JSON.stringify(SETTINGS));
  function add(path: string) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
    else for (const name of readdirSync(path).sort()) add(join(path, name));
  }
  for (const source of SOURCES) add(join(ROOT, source));
  return hash.digest('hex');
}
