import type { Filters } from '@changing-table/core/filters';
import { wrapLon, type Box, type Point } from '@changing-table/core/geo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Network, Services, Stop } from '../../services.ts';
import type { Server } from '../server/server.ts';
import type { Storage } from '../storage/storage.ts';
import type { OverlayState } from './overlay.ts';
import { createReads } from './reads.ts';
import { startSchedule, type Schedule } from './schedule.ts';
import { NOTHING_STORED, nowOf, type TablesState } from './state.ts';
import { createSync, TOPIC } from './sync.ts';

/** From further out, one area would be a misleading speck on an empty map. */
const MIN_AREA_ZOOM = 6;

interface Dependencies extends Pick<Services, 'exclusively' | 'otherTabs' | 'lifecycle'> {
  storage: Pick<Storage, 'downloads' | 'store'>;
  server: Server;
  overlay: Pick<StoreApi<OverlayState>, 'getState' | 'subscribe'>;
  network: Pick<Network, 'onReconnect'>;
}

export type TablesFeature = Awaited<ReturnType<typeof openTables>>;

/** The device's copy of every table. */
export async function openTables(dependencies: Dependencies) {
  const { storage, overlay, otherTabs, network, lifecycle } = dependencies;
  const database = storage.downloads;
  const store = createStore(() => NOTHING_STORED);
  const sync = createSync({ ...dependencies, database, store });
  const reads = createReads(database, store, overlay.getState);
  let schedule: Schedule | null = null;

  const revise = (changes: Partial<TablesState> = {}) =>
    store.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  const syncNow = () => void schedule?.syncNow();

  overlay.subscribe((now, before) => {
    if (now.overlay !== before.overlay || now.moved !== before.moved) revise();
  });
  storage.store.subscribe(() => {
    revise({ asOf: null, areas: new Map() });
    syncNow();
  });
  await sync.reload();

  function start(): Stop {
    schedule = startSchedule(sync, store, dependencies);
    const stops = [
      schedule.stop,
      lifecycle.onChange(syncNow),
      network.onReconnect(syncNow),
      otherTabs.listen(TOPIC, () => void sync.reload().catch(syncNow)),
    ];
    return () => {
      schedule = null;
      stops.forEach((stop) => stop());
    };
  }

  /** Until the world has arrived, fetches the area of a point that the user is looking at. */
  function loadAround({ lat, lon }: Point): void {
    void schedule?.loadAround({ lat, lon: wrapLon(lon) });
  }

  return {
    ...reads,
    store,
    start,
    loadAround,
    now: () => nowOf(store.getState()),
    sync: () => sync.world(),

    pins(viewport: Point & { box: Box; zoom: number }, filters: Filters) {
      if (viewport.zoom >= MIN_AREA_ZOOM) loadAround(viewport);
      return reads.pins(viewport, filters);
    },

    /** Rejects if the world is not stored and cannot be fetched now. */
    async whenWorldStored(): Promise<void> {
      if (store.getState().asOf) return;
      await sync.world().catch((error: unknown) => {
        if (!store.getState().asOf) throw error;
      });
    },
  };
}
