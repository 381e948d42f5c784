import type { Point } from '@changing-table/core/geo';
import { countryName } from '@changing-table/server/search/places/countries';
import { BUNDLED_DUMP, readDump, type Town } from '@changing-table/server/search/places/dump';
import { createRandom, type Random } from '../sample/random.ts';

export interface TypedTown {
  text: string;
  town: Town;
}

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

const WAYS = {
  lowerCase: ({ name }) => name.toLowerCase(),
  upperCase: ({ name }) => name.toUpperCase(),
  noAccents: ({ name }) => name.normalize('NFD').replace(/\p{M}/gu, ''),
  prefix: ({ name }) => name.slice(0, Math.max(5, Math.ceil(name.length * 0.75))),
  withCountry: ({ name, country }) => `${name}, ${countryName(country)}`,
  otherName: ({ name, otherNames }, random) =>
    random.pick([name, ...otherNames.split(',')].filter(({ length }) => length > 1)),
  typo({ name }, random) {
    const at = random.whole(0, name.length - 2);
    const [before, here, next, after] = [
      name.slice(0, at),
      name[at],
      name[at + 1],
      name.slice(at + 2),
    ];
    const letter = random.pick(LETTERS);
    return (
      before +
      random.pick([[next], [next, here], [letter, next], [here, letter, next]]).join('') +
      after
    );
  },
} satisfies Record<string, (town: Town, random: Random) => string>;

export type Way = keyof typeof WAYS;
const EVERY_WAY = Object.keys(WAYS) as Way[];

/** Random towns of over 15,000 people, each as somebody might type it. */
export async function typedTowns(count: number, seed: number, ways = EVERY_WAY) {
  const towns: Town[] = [];
  for await (const town of readDump(BUNDLED_DUMP, 15_001)) towns.push(town);
  const random = createRandom(seed);
  return Array.from({ length: count }, (): TypedTown => {
    const town = random.pick(towns);
    return { town, text: WAYS[random.pick(ways)](town, random) };
  });
}

export function isInFirstFive(town: Point, results: Point[]): boolean {
  return results.slice(0, 5).some(({ lat, lon }) => lat === town.lat && lon === town.lon);
}
