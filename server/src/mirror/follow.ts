import { refOfElement } from '@changing-table/core/element-refs';
import type { OsmElement } from '@changing-table/core/osm';
import { hasTable } from '@changing-table/core/tags/read-table';
import type { PoolClient } from 'pg';
import { reasonOf } from '../reason.ts';
import { fetchDiff, fetchHead, fetchState, type FeedState } from './feed.ts';
import { findSequenceBefore } from './find-sequence.ts';
import type { Mirror } from './mirror.ts';
import { placeAmong } from './place.ts';
import { selectRows } from './rows.ts';
import { sight } from './sighting.ts';
import { MARGIN_MS } from './snapshot.ts';
import { applySightings, readProgress, recordDiff, writeMirror } from './write-mirror.ts';

/** Applies every diff up to the feed's head, in order. One that fails is never skipped. */
export async function followFeed(mirror: Mirror): Promise<void> {
  let head: FeedState | undefined;
  for (;;) {
    const { revision, sequence, snapshotBase } = await readProgress(mirror.pool);
    if (!snapshotBase) return;
    head ??= await fetchHead(mirror);
    const last =
      sequence ?? (await findSequenceBefore(mirror, snapshotBase.getTime() - MARGIN_MS, head));
    // A diff past the head may exist, but can still be rewritten.
    if (last >= head.sequence) return;

    const next = last + 1;
    try {
      const state = next === head.sequence ? head : await fetchState(mirror, next);
      await applyDiff(mirror, state, revision);
    } catch (cause) {
      throw new Error(`Diff ${next}: ${reasonOf(cause)}`, { cause });
    }
  }
}

/** The diff streams through one transaction, so its size costs no memory and a cut undoes it all. */
async function applyDiff(mirror: Mirror, { sequence, time }: FeedState, revision: number) {
  const changed = await writeMirror(mirror.pool, async (client, before) => {
    // A refresh may have moved the cursor since it was read.
    if (before.revision !== revision) return 0;
    let count = 0;
    for await (const batch of fetchDiff(mirror, sequence)) count += await applyBatch(client, batch);
    await recordDiff(client, sequence, time);
    return count;
  });
  if (changed > 0) mirror.log.info({ sequence, changed }, 'Applied a diff');
}

/** An entry says nothing of the version before it, so a removed table is known only by its id. */
async function applyBatch(client: PoolClient, elements: OsmElement[]): Promise<number> {
  const stored = await selectRows(client, elements.map(refOfElement));
  const tables = elements.filter(({ tags }) => hasTable(tags)).map(refOfElement);
  const concerned = new Set([...stored.keys(), ...tables]);
  if (concerned.size === 0) return 0;

  const place = placeAmong(elements);
  const sightings = elements
    .filter((element) => concerned.has(refOfElement(element)))
    .map((element) => sight(element, place));
  return applySightings(client, stored, sightings);
}
