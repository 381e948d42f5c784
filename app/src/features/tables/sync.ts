import type { Unpacked } from '@changing-table/core/wire/unpack';
import type { Database, Services } from '../../services.ts';
import type { Server } from '../server/server.ts';
import { outageOf, type Outage } from './outage.ts';
import { fetchArea, fetchChanges, fetchWorld } from './requests.ts';
import type { TablesStore } from './state.ts';
import { storedAreas, storedCursor } from './stored.ts';
import { storeArea, storeChanges, storeWorld } from './write.ts';

export const TOPIC = 'tables';

interface Dependencies extends Pick<Services, 'exclusively' | 'otherTabs'> {
  database: Database;
  server: Server;
  store: TablesStore;
}

export type Sync = ReturnType<typeof createSync>;

/** The only writer of tables. */
export function createSync({ database, server, store, exclusively, otherTabs }: Dependencies) {
  /** Brings the store up to what is in the database. */
  async function reload(): Promise<void> {
    const asOf = (await storedCursor(database))?.asOf ?? null;
    const areas = asOf ? new Map<string, number>() : await storedAreas(database);
    store.setState(({ revision }) => ({ asOf, areas, revision: revision + 1 }));
  }

  function announce(): Promise<void> {
    otherTabs.tell(TOPIC);
    return reload();
  }

  async function catchUp(signal?: AbortSignal): Promise<void> {
    let cursor = await storedCursor(database);
    // A background task may have written or rebuilt the file.
    if ((cursor?.asOf ?? null) !== store.getState().asOf) await reload();
    let changes = cursor && (await fetchChanges(server, cursor.asOf, signal));
    const follow = ({ kind, epoch }: Unpacked) => kind === 'changes' && epoch === cursor?.epoch;

    if (!changes || !follow(changes)) {
      const world = await fetchWorld(server, changes?.epoch, signal);
      await storeWorld(database, world);
      await announce();
      if (!store.getState().asOf) throw new Error('The world could not be stored.');
      // A cache may have held the world for minutes.
      cursor = world;
      changes = await fetchChanges(server, world.asOf, signal);
    }
    if (follow(changes)) await storeChanges(database, changes);
    await announce();
    conclude(null, changes.clockErrorMs);
  }

  function conclude(outage: Outage | null, clockErrorMs: number): void {
    store.setState({ outage, clockErrorMs, checkedAt: Date.now() - clockErrorMs });
  }

  async function reporting(work: Promise<void>, signal?: AbortSignal): Promise<void> {
    try {
      await work;
    } catch (error) {
      if (!signal?.aborted) conclude(outageOf(error), store.getState().clockErrorMs);
      throw error;
    }
  }

  async function loadArea(area: string, signal: AbortSignal): Promise<void> {
    await storeArea(database, area, await fetchArea(server, area, signal));
    await announce();
  }

  return {
    reload,
    /** One at a time, so that a second tab finds the world that the first has fetched. */
    world: (signal?: AbortSignal) => exclusively(TOPIC, () => reporting(catchUp(signal), signal)),
    area: (area: string, signal: AbortSignal) => reporting(loadArea(area, signal), signal),
  };
}
