import { pathOf, storedBytesOf, type StreetLine } from '@changing-table/core/cities/street-line';
import { boxAround, type Point } from '@changing-table/core/geo';
import { bboxSchema } from '@changing-table/core/wire/bbox';
import { offset } from '@changing-table/dev/sample/offset';
import { tilesIn } from '@changing-table/server/basemap/tile-grid';
import { createStore } from 'zustand/vanilla';
import { openCities } from '../../src/features/cities/cities.ts';
import { cityOf } from '../../src/features/cities/city.ts';
import { citiesMigrations, streetsMigrations } from '../../src/features/cities/schema.ts';
import { createServer } from '../../src/features/server/server.ts';
import { openStorage } from '../../src/features/storage/storage.ts';
import { tablesMigrations } from '../../src/features/tables/schema.ts';
import { openTables } from '../../src/features/tables/tables.ts';
import type { FetchOptions } from '../../src/services.ts';
import { HOME, tableAt, tableDevice } from './open-finding.ts';
import { tableSource } from './table-source.ts';

export function aCity(name: string, centre: Point = HOME, radiusM = 8000) {
  return cityOf({ name, label: name, ...centre, bbox: boxAround(centre, radiusM) });
}

/** A straight line eastwards. */
export function aStreet(name: string | null, from: Point, kind = 'street', lengthM = 200) {
  const ends = [from, offset(from, lengthM, 0)];
  return { kind, name, path: pathOf(ends.map(({ lon, lat }) => [lon, lat])) } as StreetLine;
}

/** The server's street and table routes without sockets. A line is in the cell where it starts. */
export function streetSource(lines: StreetLine[]) {
  const tables = tableSource([tableAt(100)]);
  const linesIn = (x: number, y: number) =>
    source.lines.filter(({ path: [lon, lat] }) => {
      const [cell] = tilesIn(boxAround({ lat: lat! / 1e5, lon: lon! / 1e5 }, 0), 12);
      return cell!.x === x && cell!.y === y;
    });

  function bodyOf({ pathname, searchParams }: URL) {
    const [x, y] = pathname.split('/').slice(2).map(Number);
    if (pathname !== '/streets') return { lines: linesIn(x!, y!) };
    const cells = tilesIn(bboxSchema.parse(searchParams.get('bbox')), 12)
      .map(({ x, y }) => ({ x, y, bytes: storedBytesOf(linesIn(x, y)) }))
      .filter(({ bytes }) => bytes > 0);
    return { edition: source.edition, cells };
  }

  const source = {
    tables,
    lines,
    edition: 'first',
    requests: [] as string[],
    fault: undefined as typeof tables.fault,
    fetch: async (address: string, options?: FetchOptions) => {
      const url = new URL(address);
      if (!url.pathname.startsWith('/streets')) return tables.fetch(address, options);
      options?.signal?.throwIfAborted();
      const [path, body] = [url.pathname + url.search, JSON.stringify(bodyOf(url))];
      source.requests.push(path);
      return source.fault?.({ ...options, path, body }) ?? new Response(body);
    },
  };
  return source;
}

/** Offline cities, wired as the app wires them. */
export async function openTravelling(source: { fetch: any; url?: string }, device = tableDevice()) {
  const connection = { onWifi: true };
  const services = {
    ...device,
    otherTabs: device.newTab(),
    config: { serverUrl: source.url ?? 'http://127.0.0.1' },
    network: { ...device, fetch: source.fetch, isUnmetered: async () => connection.onWifi },
  };
  const storage = await openStorage(services, {
    user: { cities: citiesMigrations },
    downloads: { tables: tablesMigrations, streets: streetsMigrations },
  });
  const overlay = createStore(() => ({ overlay: new Map(), moved: new Map() }));
  const tables = await openTables({
    ...services,
    storage,
    overlay,
    server: createServer(services),
  });
  const cities = await openCities({ ...services, storage, tables, server: createServer(services) });

  return {
    device,
    connection,
    storage,
    tables,
    cities,
    list: () => cities.store.getState().cities,
    /** The name of every line on the device. */
    streets: async () => {
      const { features } = await cities.streetsIn({ box: [-90, -180, 90, 180], zoom: 16 });
      return features.map(({ properties }) => String(properties.name)).sort();
    },
  };
}
