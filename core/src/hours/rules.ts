import OpeningHours, { type nominatim_object } from 'opening_hours';
import type { Point } from '../geo.ts';

interface Whereabouts extends Point {
  country: string | null;
  region: string;
}

interface Rules {
  schedule: OpeningHours;
  /** `Apr-Oct` says that a place is closed in winter, not that it is open on a summer's night. */
  lacksTimes: boolean;
}

/** Parsing is the slow part, and every step that the user takes asks about the same tables again. */
const parsed = new Map<string, Rules | null>();
const MAX_PARSED = 200;

/** Near enough to place a sunset within a minute or two. */
const roughly = (degrees: number) => String(Math.round(degrees * 4) / 4);

const MORNING_TO_MORNING =
  /(?<![\d:.])((?:0?[7-9]|1[0-2])(?::\d\d)? ?- ?)0?([4-9])\b(?!(?::\d\d)? ?[ap]\.?m)/gi;

/** `9:00-5:00` is more often an afternoon on a 12-hour clock than a place that is open all night. */
export function readingsOf(text: string): string[] {
  const toAfternoon = (_: string, from: string, hour: string) => `${from}${Number(hour) + 12}`;
  return [...new Set([text, text.replace(MORNING_TO_MORNING, toAfternoon)])];
}

/** Null for text that is not opening hours. */
export function rulesOf(text: string, { lat, lon, country, region }: Whereabouts): Rules | null {
  // Its types ask for numbers, but the library ignores a position that is not text.
  const place = {
    lat: roughly(lat),
    lon: roughly(lon),
    address: { country_code: country, state: region },
  } as unknown as nominatim_object;

  const key = JSON.stringify([text, place]);
  if (!parsed.has(key)) {
    if (parsed.size >= MAX_PARSED) parsed.clear();
    parsed.set(key, parse(text, place));
  }
  return parsed.get(key) ?? null;
}

function parse(text: string, place: nominatim_object): Rules | null {
  // `Nov-Mar off` says nothing of the summer, which the library would take as closed too.
  const onlyCloses = text.split(';').every((rule) => /(^|off|closed)\s*("[^"]*"\s*)?$/i.test(rule));
  try {
    const schedule = new OpeningHours(onlyCloses ? `unknown; ${text}` : text, place);
    const lacksTimes = schedule.getStructuredWarnings().some(({ type }) => type === 'vague');
    return { schedule, lacksTimes };
  } catch {
    return null;
  }
}
