import { setTimeout as sleep } from 'node:timers/promises';
import type { OsmElement } from '@changing-table/core/osm';
import { startServer } from '@changing-table/server/server';
import { readSettings } from '@changing-table/server/settings';
import { startStandIn } from './osm/stand-in.ts';
import { TINY_PLACES } from './places/tiny-places.ts';

export type Stack = Awaited<ReturnType<typeof startStack>>;

const LONGEST_LOAD_MS = 300_000;

/** The real server, mirroring a stand-in that holds these elements. Resolves once it has them. */
export async function startStack(
  elements: OsmElement[],
  env: Record<string, string | undefined>,
  standInHost?: string,
) {
  const osm = await startStandIn({ elements, host: standInHost });
  const stops = [osm.stop];
  async function stop() {
    for (const next of stops.splice(0)) await next();
  }

  try {
    const defaults = { PORT: '0', RATE_LIMIT: '0', PLACES_FILE: TINY_PLACES };
    const settings = readSettings({ ...defaults, ...env, ...osm.env });
    const server = await startServer(settings);
    stops.unshift(server.stop);
    await untilOk(`${server.url}/health`);
    return { osm, server, settings, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export async function untilOk(url: string, signal = AbortSignal.timeout(LONGEST_LOAD_MS)) {
  const isOk = () =>
    fetch(url, { signal }).then(
      (reply) => reply.arrayBuffer().then(() => reply.ok),
      () => false,
    );
  while (!(await isOk())) {
    if (signal.aborted) throw new Error(`${url} never became ready.`);
    await sleep(50);
  }
}
