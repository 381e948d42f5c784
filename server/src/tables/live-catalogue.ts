import { setTimeout as sleep } from 'node:timers/promises';
import { createPool } from '../database/pool.ts';
import type { Log } from '../log.ts';
import { readMirror, type MirrorReading, type MirrorStatus } from '../mirror/read-mirror.ts';
import { reasonOf } from '../reason.ts';
import type { Settings } from '../settings.ts';
import { openCatalogue, type Catalogue } from './catalogue.ts';

export interface LiveCatalogue {
  /** Null before the first load. After it, the last tables read, whatever becomes of PostgreSQL. */
  current: () => Catalogue | null;
  reachesDatabase: () => boolean;
  stop: () => Promise<void>;
}

/** Keeps this process's tables equal to the database's, whichever process writes them. */
export function startLiveCatalogue(
  { databaseUrl, pollSeconds }: Settings,
  log: Log,
): LiveCatalogue {
  // Its own connection never queues behind searches, and is given up soon if it goes silent.
  const pool = createPool(databaseUrl, log, { max: 1, query_timeout: 10_000 });
  const pauseMs = Math.min(1, pollSeconds) * 1000;
  const stopping = new AbortController();
  let catalogue: Catalogue | null = null;
  let taken: Pick<MirrorStatus, 'epoch' | 'revision'> | null = null;
  let failing = false;

  async function take(reading: MirrorReading): Promise<void> {
    if (catalogue && !reading.whole) {
      await catalogue.take(reading);
    } else {
      catalogue = await openCatalogue(reading);
      log.info({ tables: catalogue.count() }, 'Serving tables');
    }
    taken = { epoch: reading.epoch, revision: reading.revision };
  }

  async function catchUp(): Promise<void> {
    try {
      await readMirror(pool, taken, take);
      if (failing) log.info('Reading the database again');
      failing = false;
    } catch (error) {
      if (!failing) log.warn({ reason: reasonOf(error) }, 'Cannot read the database');
      failing = true;
    }
  }

  async function repeat(work: () => Promise<void> | undefined): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      await work();
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  }

  // Side by side: on a busy server a new world takes a while, and changes must not wait for it.
  const loops = [repeat(catchUp), repeat(() => catalogue?.renewWorld())];
  const stopped = Promise.all(loops).then(() => pool.end());
  return {
    current: () => catalogue,
    reachesDatabase: () => !failing,
    stop() {
      stopping.abort();
      return stopped;
    },
  };
}
