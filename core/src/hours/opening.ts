import type { Table } from '../table.ts';
import type { Opening } from './judge.ts';
import { MINUTE_MS } from './wall-clock.ts';

export type { Opening };

/** OpenStreetMap allows no longer value. */
const MAX_LENGTH = 255;

/** Every step that the user takes asks about the same tables again. */
let recent = { minute: NaN, verdicts: new Map<string, Opening>() };

/** Whether a table is open at an instant, by the clock of its venue. Never rejects. */
export async function openingOf(
  { hours, lat, lon }: Pick<Table, 'hours' | 'lat' | 'lon'>,
  now: number,
): Promise<Opening> {
  if (!hours || hours.text.length > MAX_LENGTH) return { state: 'unknown' };

  const minute = now - (now % MINUTE_MS);
  if (recent.minute !== minute) recent = { minute, verdicts: new Map() };
  const { verdicts } = recent;
  const venue = { ...hours, lat, lon };
  const key = JSON.stringify(venue);
  const known = verdicts.get(key);
  if (known) return known;

  // The parser is large, so it loads on first use. A browser that is offline may not get it.
  const parser = await import('./judge.ts').catch(() => null);
  if (!parser) return { state: 'unknown' };
  const verdict = parser.judge(venue, minute);
  verdicts.set(key, verdict);
  return verdict;
}
