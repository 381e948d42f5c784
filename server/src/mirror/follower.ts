import { reasonOf } from '../reason.ts';
import { fetchDiff, fetchHead, fetchState, type FeedState } from './feed.ts';
import { findSequenceBefore } from './find-sequence.ts';
import type { Mirror } from './mirror.ts';
import { selectKnownIds, type KnownIds } from './rows.ts';
import { siftDiff } from './sift-diff.ts';
import { MARGIN_MS } from './snapshot.ts';
import { applySightings, readProgress, recordDiff, writeMirror } from './write-mirror.ts';

/** Each call applies every diff up to the feed's head, in order. One that fails is never skipped. */
export function createFollower(mirror: Mirror): () => Promise<void> {
  const { pool, log } = mirror;
  // Only a diff or a snapshot adds rows, so the ids hold until someone else moves the cursor.
  let known: { cursor: string; ids: KnownIds } | undefined;

  async function applyDiff({ sequence, time }: FeedState, cursor: string): Promise<void> {
    const ids = known?.cursor === cursor ? known.ids : await selectKnownIds(pool);
    const sightings = await siftDiff(fetchDiff(mirror, sequence), ids);
    const applied = await writeMirror(pool, async (client, before) => {
      if (before.cursor !== cursor) return null;
      const changed = await applySightings(client, sightings);
      await recordDiff(client, sequence, time);
      return { changed, ...(await readProgress(client)) };
    });
    if (!applied) return;
    known = { cursor: applied.cursor, ids };
    if (applied.changed > 0) log.info({ sequence, changed: applied.changed }, 'Applied a diff');
  }

  return async () => {
    let head: FeedState | undefined;
    for (;;) {
      const { cursor, sequence, completeUntil } = await readProgress(pool);
      if (!completeUntil) return;
      head ??= await fetchHead(mirror);
      const last =
        sequence ?? (await findSequenceBefore(mirror, completeUntil.getTime() - MARGIN_MS, head));
      // A diff past the head may exist, but can still be rewritten.
      if (last >= head.sequence) return;

      const next = last + 1;
      try {
        await applyDiff(next === head.sequence ? head : await fetchState(mirror, next), cursor);
      } catch (cause) {
        throw new Error(`Diff ${next}: ${reasonOf(cause)}`, { cause });
      }
    }
  };
}
