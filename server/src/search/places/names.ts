import { keyOf } from '@changing-table/core/search/text';
import { endingKeysOf, wholeKeysOf } from '../keys.ts';
import type { PlaceName } from './place.ts';

/** Each step counts as a place ten times smaller. */
const PENALTY = { akin: 0.7, foreign: 1.5, ending: 1.5, machineMade: 4 };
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

  const initial = keyOf(name)[0];
  for (const each of new Set([name, ...otherNames])) {
    const keys = wholeKeysOf(each);
    if (each !== name && MACHINE_MADE.test(each)) {
      add(keys, name, PENALTY.machineMade);
      continue;
    }
    // München is likely a name of Munich in use; San Francisco de Quito is not.
    const otherPenalty = keys[0]?.[0] === initial ? PENALTY.akin : PENALTY.foreign;
    const penalty = each === name ? 0 : otherPenalty;
    add(keys, each, penalty);
    if (population >= KNOWN_BY_ENDING_FROM) add(endingKeysOf(each), each, penalty + PENALTY.ending);
  }
  return [...byKey.values()];
}
