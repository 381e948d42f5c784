import { createHash } from 'node:crypto';
import { Cron } from 'croner';
import { reasonOf } from '../reason.ts';
import { PauseError, pauseErrorIn } from '../upstream/back-off.ts';
import { StatusError } from '../upstream/download.ts';
import type { Mirror } from './mirror.ts';
import { refreshFromOverpass } from './refresh.ts';
import { readProgress } from './write-mirror.ts';

/** Off the full hour, when everybody else's jobs start. */
const NIGHTLY = new Cron('43 2 * * *', { utcOffset: 0 });

/** Fourteen tries on the worst of days, which is within Overpass's fair use. */
const LONGEST_PAUSE_MS = 4 * 3_600_000;
/** Status 400 says that the query itself is wrong, which asking again cannot mend. */
const WRONG_QUERY_PAUSE_MS = 24 * 3_600_000;

/** Goes by the stored time of the last refresh, so a night that was missed is made up at once. */
export async function refreshIfDue(mirror: Mirror): Promise<void> {
  const { pool, log, settings, signal } = mirror;
  const { refreshedAt } = await readProgress(pool);
  const next = refreshedAt && NIGHTLY.nextRun(refreshedAt);
  if (next && next > new Date()) return;

  for (const url of settings.overpassUrls) {
    // Before the try, so that one which ends in a crash counts too.
    const pauses = [2000 * settings.pollSeconds, LONGEST_PAUSE_MS];
    if ((await pool.query(BEGIN_NEXT_PAUSE, [hashOf(url), ...pauses])).rowCount === 0) continue;
    try {
      return log.info(await refreshFromOverpass(mirror, url), 'Refreshed every table');
    } catch (error) {
      signal?.throwIfAborted();
      await pool.query(RECORD_FAILURE, [hashOf(url), leastPauseAfter(error), reasonOf(error)]);
    }
  }

  const { rows } = await pool.query<{ reason: string; remainingMs: number }>(PAUSES, [
    settings.overpassUrls.map(hashOf),
  ]);
  const reasons = rows.map(({ reason }) => reason).join(' ');
  if (rows[0]) throw new PauseError(reasons, rows[0].remainingMs);
}

function hashOf(url: string): Buffer {
  return createHash('sha256').update(url).digest();
}

function leastPauseAfter(error: unknown): number {
  const reply = pauseErrorIn(error);
  const isWrongQuery = reply instanceof StatusError && reply.status === 400;
  return isWrongQuery ? WRONG_QUERY_PAUSE_MS : (reply?.pauseMs ?? 0);
}

const REMAINING_MS = `ceil(pause.ms - 1000 * date_part('epoch', now() - pause.since))`;

const BEGIN_NEXT_PAUSE = `
  INSERT INTO overpass_pauses AS pause VALUES ($1, now(), $2)
  ON CONFLICT (server) DO UPDATE SET since = now(), ms = least(2 * pause.ms, $3), reason = NULL
  WHERE ${REMAINING_MS} <= 0`;

const RECORD_FAILURE = `
  UPDATE overpass_pauses SET since = now(), ms = greatest(ms, $2), reason = $3 WHERE server = $1`;

// A timer may end a moment early, and would then find the pause unfinished.
const PAUSES = `
  SELECT coalesce(reason, 'The last try was broken off.') AS reason,
    ${REMAINING_MS} + 10 AS "remainingMs"
  FROM overpass_pauses AS pause WHERE server = ANY ($1) ORDER BY "remainingMs"`;
