import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { APP_FOLDER, spawnExpo } from '../app/scripts/expo-cli.mts';
import { writeStaticFiles } from '../app/scripts/web/static-files.mts';
import { untilOk } from './stack.ts';

const DEV_APP = fileURLToPath(new URL('app', import.meta.url));

/** Expo's development server for the app's dev entry, which reloads the app as its source changes. */
export async function startBundler(settings: Record<string, string>) {
  const publicFolder = join(DEV_APP, 'public');
  await cp(join(APP_FOLDER, 'public'), publicFolder, { recursive: true });
  await writeStaticFiles(publicFolder);

  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const expo = spawnExpo(DEV_APP, ['start', '--localhost', '--port', String(port)], {
    ...settings,
    // Or the map's code would be bundled only after the address has been announced.
    EXPO_NO_METRO_LAZY: '1',
  });
  process.on('exit', () => expo.kill());
  expo.stderr.pipe(process.stderr);
  // Its greeting names an address of its own, which is not the one to open.
  expo.stdout.resume();
  const exited = once(expo, 'exit');

  return {
    url,
    ended: exited.then(() => Promise.reject(new Error("Expo's development server stopped."))),
    async bundleWebApp() {
      await untilOk(`${url}/status`);
      const page = await (await fetch(`${url}/?platform=web`)).text();
      const script = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
      // An error in the source is Expo's to show, and it recovers once that is mended.
      await (await fetch(url + script.replaceAll('&amp;', '&'))).arrayBuffer();
      expo.stdout.pipe(process.stdout);
    },
    stop: () => expo.kill() && exited,
  };
}
