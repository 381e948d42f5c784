import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';

/** Any number that nothing else in this database locks. */
const MIRRORING_LOCK = 7_268_001;
const HEARTBEAT_MS = 5000;

/**
 * Does the work unless another process on this database is doing it. The work goes on until its
 * signal says that the process is stopping or has lost the lock.
 */
export async function ifItIsOurTurn(
  pool: Pool,
  stopping: AbortSignal,
  work: (signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const client = await pool.connect();
  const turn = new AbortController();
  let working: Promise<unknown> | undefined;
  let mayHoldLock = true;
  try {
    const { rows } = await client.query('SELECT WHERE pg_try_advisory_lock($1)', [MIRRORING_LOCK]);
    mayHoldLock = rows.length > 0;
    if (!mayHoldLock) return;

    // A frozen process, or one whose machine has vanished, misses its heartbeats and loses the lock.
    await client.query(`SET idle_session_timeout = '60s'`);
    working = work(turn.signal);
    for (;;) {
      await sleep(HEARTBEAT_MS, undefined, { signal: stopping });
      await client.query('SELECT');
    }
  } finally {
    turn.abort();
    await working;
    // Closing the connection frees the lock.
    client.release(mayHoldLock);
  }
}
