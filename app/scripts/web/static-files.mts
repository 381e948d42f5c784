import { cp, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { LIGHT } from '../../src/ui/palette.ts';
import { APP_FOLDER } from '../expo-cli.mts';

const LIBRARY_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
];

const MANIFEST = {
  id: '/',
  name: 'Changing Table Map',
  short_name: 'Changing Table',
  start_url: '/',
  display: 'standalone',
  background_color: LIGHT.background,
  theme_color: LIGHT.background,
  icons: [192, 512].map((side) => ({
    src: `/icons/icon-${side}.png`,
    sizes: `${side}x${side}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

/** What the page loads by address, outside Metro's bundle: workers, icons and the manifest. */
export async function writeStaticFiles(folder: string): Promise<void> {
  const workers = join(folder, 'workers');
  await build({
    entryPoints: [join(APP_FOLDER, 'src/platform/browser/database-worker.ts')],
    outdir: workers,
    bundle: true,
    format: 'esm',
    target: 'es2022',
    minify: true,
  });
  for (const file of LIBRARY_FILES) {
    await cp(createRequire(import.meta.url).resolve(file), join(workers, basename(file)));
  }
  await cp(join(APP_FOLDER, 'assets/web'), join(folder, 'icons'), { recursive: true });
  await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
}
