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
const BONUS = { exact: 2, number: 3, area: -0.5, corrected: -2, ignoredWord: -1.5 };

export function scoreOf({ reading, weight, exact }: Match): number {
  return (
    weight +
    (exact ? BONUS.exact : 0) +
    (reading.number ? BONUS.number : 0) +
    (reading.area.length > 0 ? BONUS.area : 0) +
    (reading.corrected ? BONUS.corrected : 0) +
    reading.ignored * BONUS.ignoredWord
  );
}

/** Best first. Only if nothing fits the whole text, what fits most of it: "München, Bayern". */
export function rank(matches: Match[]): Match[] {
  const unexplained = ({ inArea, reading }: Match) => (inArea ? 0 : reading.area.length);
  const fewest = Math.min(...matches.map(unexplained));
  const fitting = matches.filter((match) => unexplained(match) === fewest);

  // A name that exists is taken for a slip only in favour of a better-known one.
  const asTyped = fitting.filter(({ exact, reading }) => exact && !reading.corrected);
  const toBeat = Math.max(...asTyped.map(({ weight }) => weight));
  return fitting
    .filter(({ reading, weight }) => !reading.corrected || weight > toBeat)
    .sort((a, b) => scoreOf(b) - scoreOf(a));
}
