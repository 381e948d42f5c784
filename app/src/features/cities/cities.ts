import { bytesOf } from '@changing-table/core/cities/street-cells';
import type { Box } from '@changing-table/core/geo';
import { DAY_MS } from '@changing-table/core/hours/wall-clock';
import type { Network, Services, Stop } from '../../services.ts';
import { ServerError } from '../server/server-error.ts';
import type { Server } from '../server/server.ts';
import type { Storage } from '../storage/storage.ts';
import { outageOf } from '../tables/outage.ts';
import type { TablesFeature } from '../tables/tables.ts';
import { cellIdOf } from './cell-rows.ts';
import { choose, forget, readChosen } from './chosen.ts';
import { openCityList, type Attempt } from './city-list.ts';
import type { City } from './city.ts';
import { keepOnly, readCopies, recordCopy } from './copies.ts';
import { downloadCells, fetchPlan } from './download.ts';
import { findStreets, streetsIn } from './street-reads.ts';

const TOPIC = 'cities';

interface Dependencies extends Pick<Services, 'exclusively' | 'otherTabs' | 'lifecycle'> {
  storage: Pick<Storage, 'user' | 'downloads' | 'store'>;
  server: Server;
  tables: Pick<TablesFeature, 'store' | 'whenWorldStored' | 'now'>;
  network: Pick<Network, 'isUnmetered' | 'onReconnect'>;
}

export type CitiesFeature = Awaited<ReturnType<typeof openCities>>;

/** The cities saved for offline use, and their streets. */
export async function openCities(dependencies: Dependencies) {
  const { storage, server, tables, exclusively, otherTabs, network, lifecycle } = dependencies;
  const { user, downloads } = storage;
  const { store, attempts, publish, reload } = await openCityList(storage, tables.store);
  const listed = (id: string) => store.getState().cities.find((city) => city.id === id);

  async function changed(): Promise<void> {
    await reload();
    otherTabs.tell(TOPIC);
  }

  /** Waits for the download under way, whose cells belong to no copy yet. */
  function tidy(): Promise<void> {
    return exclusively(TOPIC, async () => {
      const ids = (await readChosen(user)).map(({ id }) => id);
      await keepOnly(downloads, ids);
      await changed();
    });
  }

  async function fetchCopy(city: City, attempt: Attempt): Promise<void> {
    const { signal } = attempt.control;
    const plan = await fetchPlan(server, city, signal);
    await tables.whenWorldStored();
    await downloadCells(plan, {
      server,
      downloads,
      signal,
      onProgress(progress) {
        attempt.progress = progress;
        publish();
      },
    });
    // A server that has lost its basemap must not take a traveller's streets away.
    const wouldEmpty =
      plan.cells.length === 0 && (await readCopies(downloads)).get(city.id)?.sizeBytes;
    if (signal.aborted || wouldEmpty) return;
    await recordCopy(downloads, city.id, plan.cells.map(cellIdOf), tables.now());
    await changed();
  }

  /** Rejects only if the choice cannot be stored. A failed download is told in the store. */
  async function download(city: City): Promise<void> {
    if (attempts.get(city.id)?.failure === null) return;
    const control = new AbortController();
    const attempt: Attempt = { control, isFirst: !listed(city.id), progress: null, failure: null };
    attempts.set(city.id, attempt);
    try {
      await choose(user, city, tables.now());
      await reload();
      if (listed(city.id)) await exclusively(TOPIC, () => fetchCopy(city, attempt));
      void tidy().catch(tryAgainLater);
    } catch (error) {
      if (control.signal.aborted) return;
      if (!listed(city.id)) throw error;
      attempt.failure = outageOf(error);
      // What a bad connection did deliver is kept for the next try.
      if (!(error instanceof ServerError)) void tidy().catch(tryAgainLater);
    } finally {
      if (!attempt.failure && attempts.get(city.id) === attempt) attempts.delete(city.id);
      publish();
    }
  }

  async function stop(id: string, alsoForget: boolean): Promise<void> {
    attempts.get(id)?.control.abort();
    if (alsoForget) await forget(user, id);
    attempts.delete(id);
    await changed();
    void tidy().catch(tryAgainLater);
  }

  async function refreshDue(): Promise<void> {
    for (const { id } of store.getState().cities) {
      if (!lifecycle.isInFront() || !(await network.isUnmetered())) return;
      const city = (await readChosen(user)).find((chosen) => chosen.id === id);
      // A time far ahead was written by a wrong clock.
      if (city && Math.abs(tables.now() - city.attemptedAt) >= DAY_MS) await download(city);
    }
  }

  function start(): Stop {
    const refresh = () => void refreshDue().catch(tryAgainLater);
    refresh();
    const stops = [
      lifecycle.onChange(refresh),
      network.onReconnect(refresh),
      otherTabs.listen(TOPIC, () => void reload().catch(tryAgainLater)),
      () => attempts.forEach(({ control }) => control.abort()),
    ];
    return () => stops.forEach((one) => one());
  }

  return {
    store,
    start,
    download,
    refreshDue,
    /** The room that the city's streets would take: 0 where the server has none. */
    estimate: async (city: City, signal?: AbortSignal) =>
      bytesOf((await fetchPlan(server, city, signal)).cells),
    /** Leaves things as they were before the download. */
    cancel: (id: string) => stop(id, attempts.get(id)?.isFirst ?? false),
    remove: (id: string) => stop(id, true),
    streetsIn: (viewport: { box: Box; zoom: number }) => streetsIn(downloads, viewport),
    findStreets: (text: string, limit: number) =>
      findStreets(downloads, store.getState().cities, text, limit),
  };
}

/** For work that nobody waits for, and that the next download or opening does again. */
function tryAgainLater(): void {}
