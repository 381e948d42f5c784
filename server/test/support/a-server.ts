import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { refOf, type OsmElement } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import { unpack } from '@changing-table/core/wire/unpack';
import { startStandIn } from '@changing-table/dev/osm/stand-in';
import { TINY_PLACES } from '@changing-table/dev/places/tiny-places';
import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import { expect, onTestFinished } from 'vitest';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';

export const eventually = <Value>(read: () => Value) => expect.poll(read, { timeout: 45_000 });

export const inOrder = (tables: Table[]) =>
  tables.toSorted((a, b) => (refOf(a) < refOf(b) ? -1 : 1));

/** A stand-in OpenStreetMap and an empty database, on which a test starts whole servers. */
export async function aWorld(elements: OsmElement[]) {
  const standIn = await startStandIn({ elements });
  onTestFinished(standIn.stop);
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const env = {
    ...standIn.env,
    DATABASE_URL: database.url,
    PLACES_FILE: TINY_PLACES,
    PORT: '0',
    POLL_SECONDS: '0.05',
    LOG_LEVEL: 'silent',
  };

  async function start(changes = {}) {
    const server = await startServer(readSettings({ ...env, ...changes }));
    onTestFinished(server.stop);
    return { ...server, ...clientOf(server.url) };
  }

  async function startLoaded(changes = {}) {
    const server = await start(changes);
    await server.loaded();
    return server;
  }
  return { standIn, database, env, start, startLoaded };
}

export function clientOf(url: string) {
  const request = (path: string, headers = {}) => fetch(url + path, { headers });
  const json = async (path: string, headers = {}): Promise<any> =>
    (await request(path, headers)).json();
  return {
    request,
    json,
    loaded: () => eventually(() => json('/health')).toHaveProperty('tables'),
    tables: async (bbox = '-90,-180,90,180', headers = {}) =>
      inOrder(await json(`/tables?bbox=${bbox}`, headers)),
    async pack(path: string, headers = {}) {
      const { slices, ...header } = unpack(
        (await (await request(path, headers)).text()).split('\n'),
      );
      return { ...header, tables: inOrder([...slices].flat()) };
    },
    bytesOnWire: (path: string, encoding: string) =>
      new Promise<number>((resolve, reject) => {
        get(url + path, { headers: { 'accept-encoding': encoding } }, (reply) =>
          resolve(buffer(reply).then(({ length }) => length)),
        ).on('error', reject);
      }),
  };
}
