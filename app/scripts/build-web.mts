import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadProjectEnv } from '@expo/env';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, exportApp } from './expo-cli.mts';
import { API_PATHS } from './web/api-paths.mts';
import { compressAll } from './web/compress.mts';
import { addPolicy, securityPolicy } from './web/security-policy.mts';
import { writeStaticFiles } from './web/static-files.mts';

const { values } = parseArgs({
  options: {
    out: { type: 'string', default: join(APP_FOLDER, 'dist') },
    'brotli-quality': { type: 'string', default: '11' },
  },
});
const folder = resolve(values.out);

try {
  // Expo reads the app's .env files, so the policy must see them too.
  loadProjectEnv(APP_FOLDER, { mode: 'production', silent: true });
  const policy = securityPolicy();

  await exportApp('web', folder);
  await writeStaticFiles(folder);
  await addPolicy(join(folder, 'index.html'), policy);
  await writeServiceWorker();
  await compressAll(folder, Number(values['brotli-quality']));
  console.log(`Built the web app in ${folder}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** It keeps the app's own files and nothing else: no reply of the API, and no tile. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
