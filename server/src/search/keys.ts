import { MAX_QUERY_LENGTH, spellingsOf, wordsOf } from '@changing-table/core/search/text';
import { STREET_WORDS } from './query/abbreviations.ts';

const MOST_WORDS_SKIPPED = 3;
const SHORTEST_ENDING = 3;

/** The keys of a whole name, one for each way to spell it. */
export function wholeKeysOf(name: string): string[] {
  return spellingsOf(name)
    .map((spelling) => wordsOf(spelling).join(''))
    .filter(canBeTyped);
}

/** The keys by which "Rivoli" finds "Rue de Rivoli". */
export function endingKeysOf(name: string): string[] {
  return spellingsOf(name)
    .map(wordsOf)
    .flatMap((words) => words.slice(0, MOST_WORDS_SKIPPED).map((_, at) => words.slice(at + 1)))
    .map((words) => words.join(''))
    .filter((key) => key.length >= SHORTEST_ENDING && canBeTyped(key) && !STREET_WORDS.has(key));
}

function canBeTyped(key: string): boolean {
  return key.length > 0 && key.length <= MAX_QUERY_LENGTH;
}

/** Every key with this prefix sorts between the prefix and this. */
export function lastKeyWith(prefix: string): string {
  return `${prefix}\u{10FFFF}`;
}

export function allKeysOf(...names: (string | null)[]): string[] {
  return names.flatMap((name) => (name ? [...wholeKeysOf(name), ...endingKeysOf(name)] : []));
}
