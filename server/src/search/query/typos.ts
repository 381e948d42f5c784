import { keyOf } from '@changing-table/core/search/text';
import type { Pool } from 'pg';
import type { Reading, Slip } from './readings.ts';

const SHORTEST_KEY = 3;
const LONGEST_KEY = 40;
const MOST_KEYS = 5;

/** Scripts with few enough letters to try them all: Latin, Greek, Cyrillic, Hebrew, Arabic, kana. */
const ALPHABETS = ['az', 'αω', 'аџ', 'את', 'ءي', 'ぁゖ', 'ァー'].map((ends) => {
  const [first, last] = [ends.charCodeAt(0), ends.charCodeAt(1)];
  return Array.from({ length: last - first + 1 }, (_, at) =>
    String.fromCharCode(first + at),
  ).filter((letter) => keyOf(letter) === letter);
});

/** Every key that becomes this one by a slip with one letter. */
function slipsOf(key: string): Map<string, Slip> {
  const letters = Array.from(key);
  const alphabet = ALPHABETS.find((each) => letters.some((letter) => each.includes(letter))) ?? [];
  const slips = new Map<string, Slip>();
  for (let at = 0; at <= letters.length; at++) {
    const [here = '', next = '', ...others] = letters.slice(at);
    const [head, rest] = [letters.slice(0, at).join(''), others.join('')];
    slips.set(head + next + rest, 'extra').set(head + next + here + rest, 'swapped');
    for (const letter of alphabet) {
      slips.set(head + letter + next + rest, 'wrong');
      slips.set(head + letter + here + next + rest, 'missed');
    }
  }
  slips.delete(key);
  return slips;
}

/**
 * The readings again, with each known name that is one slip away. Looking up every slip is quicker
 * than a trigram index, and finds "Lodnon", which shares few trigrams with London.
 */
export async function correct(pool: Pool, readings: Reading[]): Promise<Reading[]> {
  const likely = readings
    .filter(({ key, leads }) => leads && key.length >= SHORTEST_KEY && key.length <= LONGEST_KEY)
    .sort((a, b) => a.area.length - b.area.length);
  const keys = [...new Set(likely.map(({ key }) => key))].slice(0, MOST_KEYS);
  if (keys.length === 0) return [];

  const slips = new Map(keys.map((key) => [key, slipsOf(key)]));
  const { rows } = await pool.query<{ key: string }>({
    name: 'known keys',
    text: KNOWN_KEYS,
    values: [[...slips.values()].flatMap((each) => [...each.keys()]).join(' ')],
  });
  return likely.flatMap((reading) =>
    rows.flatMap(({ key }) => {
      const slip = slips.get(reading.key)?.get(key);
      return slip ? { ...reading, key, slip } : [];
    }),
  );
}

// The subquery keeps the planner from weighing each of a thousand keys.
const KNOWN_KEYS = `
  WITH slips AS MATERIALIZED (SELECT string_to_array($1, ' ') AS keys)
  SELECT key FROM place_names WHERE key = ANY ((SELECT keys FROM slips)::text[])
  UNION
  SELECT key FROM sites WHERE key = ANY ((SELECT keys FROM slips)::text[]) AND number_key = ''`;
