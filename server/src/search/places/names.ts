import { keyOf } from '@changing-table/core/search/text';
import { endingKeysOf, wholeKeysOf } from '../keys.ts';
import type { PlaceName } from './place.ts';

/** Each step counts as a place ten times smaller. */
const PENALTY = { shortened: 0.2, akin: 1.3, foreign: 2, ending: 2.5, machineMade: 4 };
const UNCOUNTED_POPULATION = 300;
const KNOWN_BY_ENDING_FROM = 100_000;

/** Airport codes, and transliterations such as "mu ni hei". */
const MACHINE_MADE = /^([A-Z]{2,4}$|[a-z][ -@[-~]*$)/;

/** One entry for each key that should find the place. */
export function namesOf(name: string, otherNames: string[], population: number): PlaceName[] {
  const fullWeight = Math.log10(Math.max(UNCOUNTED_POPULATION, population));
  const byKey = new Map<string, PlaceName>();

  function add(keys: string[], spelling: string, penalty: number) {
    for (const key of keys) {
      const known = byKey.get(key);
      const weight = fullWeight - penalty;
      if (!known || weight > known.weight) byKey.set(key, { key, spellings: [spelling], weight });
      else if (weight === known.weight) known.spellings.push(spelling);
    }
  }

  const mainKey = keyOf(name);
  for (const each of new Set([name, ...otherNames])) {
    const keys = wholeKeysOf(each);
    if (each !== name && MACHINE_MADE.test(each)) {
      add(keys, name, PENALTY.machineMade);
      continue;
    }
    const key = keys[0] ?? '';
    const penalty = each === name ? 0 : penaltyOf(key, mainKey);
    add(keys, each, penalty);
    // "Mallorca" for Palma de Mallorca.
    if (population >= KNOWN_BY_ENDING_FROM && key.startsWith(mainKey)) {
      add(endingKeysOf(each), each, penalty + PENALTY.ending);
    }
  }
  return [...byKey.values()];
}

/** GeoNames does not say which other names are in use: München is, San Francisco de Quito is not. */
function penaltyOf(key: string, mainKey: string): number {
  if (mainKey.startsWith(key)) return PENALTY.shortened;
  return key[0] === mainKey[0] ? PENALTY.akin : PENALTY.foreign;
}
