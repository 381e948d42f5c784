import { reasonOf } from '../reason.ts';
import type { Mirror } from './mirror.ts';
import { fetchSnapshot } from './overpass.ts';
import { readSnapshotFile } from './snapshot-file.ts';
import { storeSnapshot, type Snapshot } from './snapshot.ts';

/** Takes the first snapshot that proves complete. If none does, nothing has changed. */
export async function refresh(mirror: Mirror, options: { force?: boolean; file?: string } = {}) {
  const { force = false, file } = options;
  if (file !== undefined) return take(mirror, file, readSnapshotFile(file), force);

  const refusals: unknown[] = [];
  for (const url of mirror.settings.overpassUrls) {
    try {
      return await refreshFromOverpass(mirror, url, force);
    } catch (error) {
      refusals.push(error);
    }
  }
  throw new AggregateError(refusals, refusals.map(reasonOf).join(' '));
}

export function refreshFromOverpass(mirror: Mirror, url: string, force = false) {
  return take(mirror, new URL(url).host, fetchSnapshot(mirror, url), force);
}

async function take({ pool }: Mirror, source: string, snapshot: Promise<Snapshot>, force: boolean) {
  try {
    return { source, ...(await storeSnapshot(pool, await snapshot, force)) };
  } catch (cause) {
    throw new Error(`Took nothing from ${source}: ${reasonOf(cause)}.`, { cause });
  }
}
