import { repeat, type Job } from '../repeat.ts';
import { createFollower } from './follower.ts';
import type { Mirror } from './mirror.ts';
import { refreshIfDue } from './nightly.ts';
import { createPlacer } from './placer.ts';
import { ifItIsOurTurn } from './take-turns.ts';

/** Keeps the database equal to OpenStreetMap, or stands by while another process does. */
export function startMirror(mirror: Omit<Mirror, 'signal'>): { stop: () => Promise<void> } {
  const stopping = new AbortController();
  const everyMs = Math.min(mirror.settings.pollSeconds * 1000, 5000);
  const takeTurns: Job = {
    run: () => ifItIsOurTurn(mirror.pool, stopping.signal, (signal) => work({ ...mirror, signal })),
    everyMs,
    afterFailure: { firstMs: everyMs, longestMs: 15_000 },
    failure: 'The mirror cannot reach the database',
  };
  const running = repeat(takeTurns, { log: mirror.log, signal: stopping.signal });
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
      afterFailure: { firstMs: pollMs, longestMs: pollMs },
      failure: 'Cannot refresh the tables',
    },
    {
      run: createFollower(mirror),
      everyMs: pollMs,
      afterFailure: { firstMs: pollMs, longestMs: 8 * pollMs },
      failure: 'Cannot follow the feed',
    },
    {
      run: createPlacer(mirror),
      everyMs: Math.min(pollMs, 1000),
      afterFailure: { firstMs: pollMs, longestMs: 40 * pollMs },
      failure: 'Cannot place a table',
    },
  ];
  mirror.log.info('This process now mirrors OpenStreetMap');
  return Promise.all(jobs.map((job) => repeat(job, mirror)));
}
