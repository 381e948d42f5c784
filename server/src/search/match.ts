import type { Place } from './places/place.ts';
import type { Reading } from './query/readings.ts';
import type { Site } from './sites/site.ts';

interface Hit {
  reading: Reading;
  weight: number;
  /** The whole name was typed, not just its start. */
  exact: boolean;
  /** It lies where the reading's other words say, or there are none. */
  inArea: boolean;
}

export type PlaceMatch = Hit & { place: Place; spellings: string[] };
export type SiteMatch = Hit & { site: Site };
export type Match = PlaceMatch | SiteMatch;

/** On the scale of weights, where one step is a town ten times the size. */
const BONUS = { exact: 2, number: 3, area: -0.5, ignoredWord: -1.5 };
/** A wrong or extra letter could have been any of the alphabet, so this one is that much rarer. */
const SLIP_BONUS = { missed: -2.3, swapped: -2.3, wrong: -3.5, extra: -3.5 };

/** The main name of a hamlet, typed without a slip. */
const SURE_BY_ITSELF = 4.4;

export function scoreOf({ reading, weight, exact }: Match): number {
  return (
    weight +
    (exact ? BONUS.exact : 0) +
    (reading.number ? BONUS.number : 0) +
    (reading.area.length > 0 ? BONUS.area : 0) +
    (reading.slip ? SLIP_BONUS[reading.slip] : 0) +
    reading.ignored * BONUS.ignoredWord
  );
}

/** Best first. Only if nothing fits the whole text, what fits most of it: "München, Bayern". */
export function rank(matches: Match[]): Match[] {
  const unexplained = ({ inArea, reading }: Match) => (inArea ? 0 : reading.area.length);
  const plausible = matches.filter((match) => match.inArea || scoreOf(match) >= SURE_BY_ITSELF);
  const fewest = Math.min(...new Set(plausible.map(unexplained)));
  return plausible
    .filter((match) => unexplained(match) === fewest)
    .sort((a, b) => scoreOf(b) - scoreOf(a));
}
