import { wordsOf } from '@changing-table/core/search/text';
import { keysMeantBy } from './abbreviations.ts';

/** One way to understand the text: "Marienplatz 8 München" may be a name, a number and a town. */
export interface Reading {
  key: string;
  /** The key of a house number, or empty. */
  number: string;
  /** The words that would then say where it is. */
  area: string[];
  /** No word comes before the name, but for a number. */
  leads: boolean;
  /** How many words with digits it takes for a postcode, or for a house that is not known. */
  ignored: number;
  /** What went wrong in typing the key. */
  slip: Slip | null;
}

export type Slip = 'missed' | 'swapped' | 'wrong' | 'extra';

const MOST_WORDS = 12;
const HOUSE_NUMBER = /^\d{1,5}\p{L}?$/u;

export const hasNoDigit = (word: string) => !/\d/.test(word);

/** Takes each run of words as the name in turn. The data decide which reading was meant. */
export function readingsOf(text: string): Reading[] {
  // "Marienplatz8" is two words, but the postcode "SW1A" is one.
  const words = wordsOf(text.replace(/(\p{L}{3})(\d)/gu, '$1 $2')).slice(0, MOST_WORDS);
  return words.flatMap((_, start) =>
    words.slice(start).flatMap((_, extra) => readingsWithName(words, start, start + extra + 1)),
  );
}

function readingsWithName(words: string[], start: number, end: number): Reading[] {
  const [before, after] = [words.slice(0, start), words.slice(end)];
  const splits = [
    { number: '', before, after },
    // Two words, for "8 a".
    ...[1, 2].flatMap((count) => [
      ...(after.length >= count
        ? [{ number: after.slice(0, count).join(' '), before, after: after.slice(count) }]
        : []),
      ...(before.length === count ? [{ number: before.join(' '), before: [], after }] : []),
    ]),
  ];
  return splits
    .map((split) => ({ ...split, number: split.number.replace(/ (?=\D)/, '') }))
    .filter(({ number }) => number === '' || HOUSE_NUMBER.test(number))
    .flatMap(({ number, before, after }) => {
      const area = [...before, ...after].filter(hasNoDigit);
      return keysMeantBy(words.slice(start, end)).map((key) => ({
        key,
        number,
        area,
        leads: !before.some(hasNoDigit),
        ignored: before.length + after.length - area.length,
        slip: null,
      }));
    });
}
