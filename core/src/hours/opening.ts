import type { Table } from '../table.ts';
import type { Opening } from './judge.ts';
import { MINUTE_MS } from './wall-clock.ts';

export type { Opening };

/** OpenStreetMap allows no longer value. */
const MAX_LENGTH = 255;

let parser: typeof import('./judge.ts') | null = null;

/** Whether a table is open at an instant, by the clock of its venue. Never rejects. */
export async function openingOf(
  { hours, lat, lon }: Pick<Table, 'hours' | 'lat' | 'lon'>,
  now: number,
): Promise<Opening> {
  if (!hours || hours.text.length > MAX_LENGTH) return { state: 'unknown' };

  // The parser is large, so it loads on first use. A browser that is offline may not get it.
  parser ??= await import('./judge.ts').catch(() => null);
  return parser?.judge({ ...hours, lat, lon }, now - (now % MINUTE_MS)) ?? { state: 'unknown' };
}
