import { StatusError } from '../upstream/download.ts';
import { fetchState, type FeedState } from './feed.ts';
import type { Mirror } from './mirror.ts';

const LONGEST_GAP = 10;

/** The last diff that lies wholly before a time. In doubt it errs early, which is harmless. */
export async function findSequenceBefore(mirror: Mirror, time: number, head: FeedState) {
  const times = new Map<number, number | null>([[head.sequence, head.time]]);

  async function timeOf(sequence: number): Promise<number | null> {
    if (!times.has(sequence)) times.set(sequence, await fetchTime(mirror, sequence));
    return times.get(sequence) ?? null;
  }

  /** Two states must agree, since the time of one can have gone backwards. */
  async function isBefore(sequence: number): Promise<boolean> {
    if (sequence <= 0) return true;
    for (let next = sequence; next <= sequence + LONGEST_GAP; next++) {
      const own = await timeOf(next);
      if (own !== null) return own < time && ((await timeOf(sequence - 1)) ?? own) < time;
    }
    return false;
  }

  let [early, late] = [head.sequence, head.sequence];
  for (let step = 1; !(await isBefore(early)); step *= 2) {
    [early, late] = [Math.max(0, early - step), early];
  }
  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (await isBefore(middle)) early = middle;
    else late = middle;
  }
  return early;
}

async function fetchTime(mirror: Mirror, sequence: number): Promise<number | null> {
  try {
    return (await fetchState(mirror, sequence)).time;
  } catch (error) {
    if (error instanceof StatusError && error.status === 404) return null;
    throw error;
  }
}
