import type { Box } from '@changing-table/core/geo';
import { readTable, TAG_RULES_VERSION } from '@changing-table/core/tags/read-table';
import type { Contents } from '@changing-table/core/wire/pack';
import { LRUCache } from 'lru-cache';
import type { Cacheable } from '../http/send-cacheable.ts';
import type { MirrorReading, MirrorStatus } from '../mirror/read-mirror.ts';
import { createBoxReplies } from './boxes.ts';
import { createChangeLog, DAYS_KEPT } from './change-log.ts';
import { clockAt } from './clock.ts';
import { preparePack } from './prepare-pack.ts';
import { createTableIndex, tablesOf } from './table-index.ts';

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>;

/** The tables of one epoch, in memory, and the replies that are made of them. */
export async function openCatalogue(first: MirrorReading) {
  const index = createTableIndex();
  const changeLog = createChangeLog();
  const changes = new LRUCache<string, Promise<Cacheable>>({
    max: 2 * DAYS_KEPT,
    memoMethod: (day) => preparePack(changesSince(day), stamp.version),
  });
  let stamp = stampOf(first);
  let boxes = createBoxReplies(index, stamp.version);
  let worldIsCurrent = true;

  async function take(reading: MirrorReading): Promise<void> {
    changeLog.advanceTo(reading.asOf);
    let changed = false;
    for await (const rows of reading.batches) {
      changed = true;
      for (const row of rows) {
        index.set(row, row.place && readTable(row.place, clockAt));
        if (row.storedAt) changeLog.note(row, row.storedAt);
      }
    }

    // Only now: a reply may be newer than its as-of time says, but never older.
    const next = stampOf(reading);
    if (next.version !== stamp.version) changes.clear();
    if (changed) boxes = createBoxReplies(index, next.version);
    // A world in which nothing changes is still dated daily, so that its changes are kept.
    if (changed || next.day !== stamp.day) worldIsCurrent = false;
    stamp = next;
  }

  function changesSince(day: string): Contents {
    const keys = changeLog.since(day);
    if (!keys) return { ...stamp, kind: 'start-over', tables: [] };
    const tables = tablesOf(keys.flatMap((key) => index.get(key) ?? []));
    return { ...stamp, kind: 'changes', tables, removed: keys.filter((key) => !index.get(key)) };
  }

  function prepareWorld(): Promise<Cacheable> {
    worldIsCurrent = true;
    return preparePack({ ...stamp, kind: 'world', tables: tablesOf(index.all()) }, stamp.version);
  }

  await take(first);
  let world = await prepareWorld();

  return {
    take,
    /** The last world is served until the new one is ready. */
    async renewWorld() {
      if (!worldIsCurrent) world = await prepareWorld();
    },
    stamp: () => stamp,
    count: index.count,
    tablesIn: (box: Box) => boxes(box),
    world: () => world,
    changesSince: (day: string) => changes.memo(day),
  };
}

function stampOf({ epoch: database, revision, asOf: time, refreshedAt }: MirrorStatus) {
  const epoch = `${database}.${TAG_RULES_VERSION}`;
  const asOf = time.toISOString();
  // A restored backup counts through the same revisions again, but at other times.
  const version = `${epoch}.${revision}.${time.getTime()}`;
  return { epoch, asOf, day: asOf.slice(0, 10), version, refreshedAt };
}
