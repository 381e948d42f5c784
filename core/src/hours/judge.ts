import { wrapLon, type Point } from '../geo.ts';
import type { Table } from '../table.ts';
import { readingsOf, rulesOf } from './rules.ts';
import {
  DAY_MS,
  deviceDateOf,
  deviceWallTime,
  followsDeviceGap,
  nextInstantOf,
  wallTimeAt,
} from './wall-clock.ts';

export type Opening =
  | { state: 'unknown' }
  /** `change` is null when none is known within a week. */
  | { state: 'open' | 'closed'; change: Change | null };

/** When an open place closes, or a closed one opens. */
interface Change {
  /** Epoch milliseconds. */
  at: number;
  timeZone: string;
  /** On the venue's calendar: 0 is today. */
  daysAhead: number;
}

type PlacedHours = Point & NonNullable<Table['hours']>;

/** Countries whose public holidays the library knows only by region. Records carry no region. */
const REGIONS = new Map([['gb', ['England', 'Scotland', 'Northern Ireland']]]);

declare const console: { error: unknown; warn: unknown };

/** `now` is a whole minute. */
export function judge(venue: PlacedHours, now: number): Opening {
  // The library logs what it then throws, and has no setting against it.
  const { error, warn } = console;
  console.error = console.warn = () => {};
  try {
    const regions = (venue.text.includes('PH') && REGIONS.get(venue.country ?? '')) || [''];
    return readingsOf(venue.text)
      .flatMap((text) => regions.map((region) => judgeIn(region, { ...venue, text }, now)))
      .reduce(commonGround);
  } catch {
    return { state: 'unknown' };
  } finally {
    Object.assign(console, { error, warn });
  }
}

function commonGround(one: Opening, other: Opening): Opening {
  if (one.state === 'unknown' || one.state !== other.state) return { state: 'unknown' };
  return one.change?.at === other.change?.at ? one : { state: one.state, change: null };
}

function judgeIn(region: string, venue: PlacedHours, now: number): Opening {
  // The library reads dates in the device's zone, so it gets the one that reads as the venue's clock.
  const { text, timeZone, country } = venue;
  const wall = wallTimeAt(now, timeZone);
  const date = deviceDateOf(wall);
  if (deviceWallTime(date) !== wall) return { state: 'unknown' };

  // The sun has to move with the clock, or `sunset` would fall at the device's time of day.
  const lon = wrapLon(venue.lon - ((date.getTime() - now) / DAY_MS) * 360);
  const rules = rulesOf(text, { lat: venue.lat, lon, country, region });
  if (!rules) return { state: 'unknown' };

  const cursor = rules.schedule.getIterator(date);
  const state = cursor.getUnknown() ? 'unknown' : cursor.getState() ? 'open' : 'closed';
  if (state === 'unknown' || (state === 'open' && rules.lacksTimes)) return { state: 'unknown' };

  // It also stops where only its comment changes, such as the name of a holiday.
  const before = cursor.getStateString();
  const limit = deviceDateOf(wall + 7 * DAY_MS);
  while (cursor.getStateString() === before) {
    if (!cursor.advance(limit)) return { state, change: null };
  }
  const mayStayClosed = state === 'closed' && cursor.getUnknown();
  if (mayStayClosed || followsDeviceGap(cursor.getDate())) return { state, change: null };

  const then = deviceWallTime(cursor.getDate());
  const daysAhead = Math.floor(then / DAY_MS) - Math.floor(wall / DAY_MS);
  return { state, change: { at: nextInstantOf(then, timeZone, now), timeZone, daysAhead } };
}
