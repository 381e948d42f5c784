import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from './log.ts';
import { reasonOf } from './reason.ts';
import { createBackOff, type Pauses } from './upstream/back-off.ts';

export interface Job {
  /** Resolves to true once it need never run again. */
  run: () => Promise<boolean | void>;
  everyMs: number;
  afterFailure: Pauses;
  /** What the log then says. */
  failure: string;
}

/** Runs a job until it is done or the signal ends it. Never rejects. */
export async function repeat(job: Job, { log, signal }: { log: Log; signal: AbortSignal }) {
  const backOff = createBackOff(job.afterFailure);
  while (!signal.aborted) {
    try {
      if (await job.run()) return;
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
