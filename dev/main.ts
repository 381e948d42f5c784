import { reasonOf } from '@changing-table/server/reason';
import { readSettings } from '@changing-table/server/settings';
import { startBundler } from './bundler.ts';
import { CLIENT_ID } from './client-id.ts';
import { openGateway } from './gateway.ts';
import { recreateDatabase } from './postgres.ts';
import { loadSample } from './sample/load-sample.ts';
import { importSampleAddresses } from './sample-addresses.ts';
import { startStack } from './stack.ts';

const stops: (() => unknown)[] = [];
let stopping = false;

async function stopAll(failure?: unknown) {
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  if (stopping) return;
  stopping = true;
  if (failure) console.error(reasonOf(failure));
  for (const stop of stops.toReversed()) await Promise.allSettled([stop()]);
  process.exit(failure ? 1 : 0);
}

async function startAll() {
  const { host, port } = readSettings({ ...process.env, DATABASE_URL: 'postgres://' });
  // The port comes first, so that a second run cannot wipe the database of one still running.
  const gateway = await openGateway(host, port);
  const database = await recreateDatabase(`changing_table_dev_${gateway.port}`);
  stops.push(database.drop);

  console.log('Starting. The first time, bundling the app takes about a minute.');
  const sample = await loadSample();
  const settings = {
    LOG_LEVEL: 'warn',
    POLL_SECONDS: '2',
    BASEMAP: sample.basemap,
    PLACES_FILE: undefined,
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PHOTON_URL: undefined,
  };
  const stack = await startStack(sample.elements, settings, host);
  stops.push(stack.stop);
  importSampleAddresses(database.url, sample.addresses).catch((error: unknown) => {
    if (!stopping) console.error(`Search will find no addresses: ${reasonOf(error)}`);
  });

  const osmUrl = gateway.urlOf(new URL(stack.osm.url).port);
  const bundler = await startBundler({
    EXPO_PACKAGER_PROXY_URL: gateway.url,
    EXPO_PUBLIC_SERVER_URL: gateway.url,
    EXPO_PUBLIC_TILES_URL: '/tiles.json',
    EXPO_PUBLIC_OSM_API_URL: osmUrl,
    EXPO_PUBLIC_OSM_WEB_URL: osmUrl,
    EXPO_PUBLIC_OSM_CLIENT_ID: CLIENT_ID,
    EXPO_PUBLIC_SAMPLE_HOME: JSON.stringify(sample.home),
    EXPO_PUBLIC_SAMPLE_STARTED: new Date().toISOString(),
  });
  stops.push(bundler.stop);
  bundler.ended.catch(stopAll);
  await bundler.bundleWebApp();

  gateway.leadTo({ server: stack.server.url, bundler: bundler.url });
  console.log(`\nChanging Table Map is at ${gateway.url}\nPress Ctrl-C to stop it.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll());
// A signal sent to npm alone ends the shell between it and this process, and goes no further.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && void stopAll(), 500).unref();
await startAll().catch(stopAll);
