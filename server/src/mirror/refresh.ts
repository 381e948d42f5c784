import { Cron } from 'croner';
import { reasonOf } from '../reason.ts';
import type { Mirror } from './mirror.ts';
import { fetchSnapshot } from './overpass.ts';
import { readSnapshotFile } from './snapshot-file.ts';
import { storeSnapshot } from './snapshot.ts';
import { readProgress } from './write-mirror.ts';

/** Off the full hour, when everybody else's jobs start. */
const NIGHTLY = new Cron('43 2 * * *', { utcOffset: 0 });

/** Takes the first snapshot that proves complete. If none does, nothing has changed. */
export async function refresh(mirror: Mirror, options: { force?: boolean; file?: string } = {}) {
  const { force = false, file } = options;
  const sources =
    file === undefined
      ? mirror.settings.overpassUrls.map((url) => ({
          name: new URL(url).host,
          read: () => fetchSnapshot(mirror, url),
        }))
      : [{ name: file, read: () => readSnapshotFile(file) }];

  const refusals: Error[] = [];
  for (const { name, read } of sources) {
    try {
      return { source: name, ...(await storeSnapshot(mirror.pool, await read(), force)) };
    } catch (cause) {
      refusals.push(new Error(`Took nothing from ${name}: ${reasonOf(cause)}.`, { cause }));
    }
  }
  throw new AggregateError(refusals, refusals.map(({ message }) => message).join(' '));
}

/** Goes by the stored time of the last refresh, so a night that was missed is made up at once. */
export async function refreshIfDue(mirror: Mirror): Promise<void> {
  const { refreshedAt } = await readProgress(mirror.pool);
  const next = refreshedAt && NIGHTLY.nextRun(refreshedAt);
  if (next && next > new Date()) return;
  mirror.log.info(await refresh(mirror), 'Refreshed every table');
}
