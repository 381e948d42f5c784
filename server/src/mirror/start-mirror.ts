import { setTimeout as sleep } from 'node:timers/promises';
import { reasonOf } from '../reason.ts';
import { createBackOff } from '../upstream/back-off.ts';
import { createFollower } from './follower.ts';
import type { Mirror } from './mirror.ts';
import { createPlacer } from './placer.ts';
import { refreshIfDue } from './refresh.ts';
import { ifItIsOurTurn } from './take-turns.ts';

interface Job {
  run: () => Promise<void>;
  everyMs: number;
  /** The pauses after failures. */
  firstMs: number;
  longestMs: number;
  failure: string;
}

/** Keeps the database equal to OpenStreetMap, or stands by while another process does. */
export function startMirror(mirror: Omit<Mirror, 'signal'>): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const everyMs = Math.min(mirror.settings.pollSeconds * 1000, 5000);
  const running = repeat(
    { ...mirror, signal: stopping.signal },
    {
      run: () =>
        ifItIsOurTurn(mirror.pool, stopping.signal, (signal) => work({ ...mirror, signal })),
      everyMs,
      firstMs: everyMs,
      longestMs: 15_000,
      failure: 'The mirror cannot reach the database',
    },
  );
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}

/** The jobs run side by side, so that trouble with one service never holds up the others. */
function work(mirror: Required<Mirror>): Promise<unknown> {
  const pollMs = mirror.settings.pollSeconds * 1000;
  const jobs: Job[] = [
    {
      run: () => refreshIfDue(mirror),
      everyMs: pollMs,
      // Fourteen tries on the worst of days, which is within Overpass's fair use.
      firstMs: 2 * pollMs,
      longestMs: 4 * 3_600_000,
      failure: 'Cannot refresh the tables',
    },
    {
      run: createFollower(mirror),
      everyMs: pollMs,
      firstMs: pollMs,
      longestMs: 8 * pollMs,
      failure: 'Cannot follow the feed',
    },
    {
      run: createPlacer(mirror),
      everyMs: Math.min(pollMs, 1000),
      firstMs: pollMs,
      longestMs: 40 * pollMs,
      failure: 'Cannot place a table',
    },
  ];
  mirror.log.info('This process now mirrors OpenStreetMap');
  return Promise.all(jobs.map((job) => repeat(mirror, job)));
}

async function repeat({ log, signal }: Required<Mirror>, job: Job): Promise<void> {
  const backOff = createBackOff(job);
  while (!signal.aborted) {
    try {
      await job.run();
      backOff.succeeded();
    } catch (error) {
      if (signal.aborted) return;
      backOff.failed(error);
      const retryInSeconds = Math.round(backOff.remainingMs() / 1000);
      log.warn({ reason: reasonOf(error), retryInSeconds }, job.failure);
    }
    const pauseMs = Math.max(job.everyMs, backOff.remainingMs());
    await sleep(pauseMs, undefined, { signal }).catch(() => {});
  }
}
