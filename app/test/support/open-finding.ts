import { NO_FILTERS } from '@changing-table/core/filters';
import { WORLD } from '@changing-table/core/geo';
import { refOf, type Tags } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import { EventEmitter } from 'node:events';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { aTable } from '../../../core/test/support/a-table.ts';
import { createNearest } from '../../src/features/nearest/nearest.ts';
import { createServer } from '../../src/features/server/server.ts';
import { openSettings, settingsMigrations } from '../../src/features/settings/settings.ts';
import { openStorage } from '../../src/features/storage/storage.ts';
import { tablesMigrations } from '../../src/features/tables/schema.ts';
import { openTables } from '../../src/features/tables/tables.ts';
import { memoryDatabase } from './memory-database.ts';
import { tableSource } from './table-source.ts';

export const HOME = { lat: 52.52, lon: 13.405 };
export const DAD = { view: 'dad', filters: NO_FILTERS, hasCentralKey: false } as const;
export const MENS = { 'changing_table:location': 'male_toilet' };
export const WOMENS = { 'changing_table:location': 'female_toilet' };

/** A table so many metres north of `HOME`, with that number as its id. */
export function tableAt(metres: number, tags: Tags = {}) {
  return aTable(tags, { osmId: metres, lat: HOME.lat + metres / 111_195, lon: HOME.lon });
}

/** What outlasts one run of the app, and what its tabs share. */
export function tableDevice(downloads = memoryDatabase()) {
  const events = new EventEmitter();
  const on = (name: string, listener) => {
    events.on(name, listener);
    return () => void events.off(name, listener);
  };
  const queues = new Map<string, Promise<unknown>>();
  let inFront = true;
  return {
    databases: { user: memoryDatabase(), downloads },
    exclusively: (name: string, work) => {
      const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
      queues.set(name, turn);
      return turn as Promise<any>;
    },
    lifecycle: { isInFront: () => inFront, onChange: (listener) => on('front', listener) },
    onReconnect: (listener) => on('reconnect', listener),
    newTab: (self = {}) => ({
      tell: (topic: string) => void events.emit(topic, self),
      listen: (topic: string, listener) => on(topic, (sender) => sender !== self && listener()),
    }),
    setInFront: (value: boolean) => events.emit('front', (inFront = value)),
    reconnect: () => events.emit('reconnect'),
  };
}

/** The features that find tables, wired as the app wires them. */
export async function openFinding(source: { fetch: any; url?: string }, device = tableDevice()) {
  const services = {
    ...device,
    otherTabs: device.newTab(),
    config: { serverUrl: source.url ?? 'http://127.0.0.1' },
    network: { fetch: source.fetch, onReconnect: device.onReconnect },
  };
  const storage = await openStorage(services, {
    user: { settings: settingsMigrations },
    downloads: { tables: tablesMigrations },
  });
  const settings = await openSettings(storage.user);
  const overlay = createStore(() => ({ overlay: new Map(), moved: new Map() }));
  const location = { store: createStore<any>(() => ({ fix: null, picked: null })) };
  const tables = await openTables({
    ...services,
    storage,
    overlay,
    server: createServer(services),
  });
  const nearest = createNearest({ ...services, tables, settings, location });

  return {
    device,
    storage,
    settings,
    overlay,
    location: location.store,
    tables,
    nearest,
    start() {
      const stops = [storage, tables, nearest].map((feature) => feature.start());
      const stop = () => stops.forEach((one) => one());
      onTestFinished(stop);
      return stop;
    },
    /** Shows an object as `shown`, as an unsent answer would. */
    answer(table: Table, shown: Table | null = table) {
      overlay.setState((state) => ({
        overlay: new Map(state.overlay).set(
          refOf(table),
          () => shown && { ...shown, pending: true },
        ),
      }));
    },
    ids: async () => (await tables.inBox(WORLD)).map(({ osmId }) => osmId).sort((a, b) => a - b),
  };
}

export async function openWithWorld(tables: Table[], device = tableDevice()) {
  const source = tableSource(tables);
  const app = await openFinding(source, device);
  await app.tables.sync();
  source.requests.length = 0;
  return { ...app, source };
}
