/** What a clock on the wall reads, as the epoch milliseconds at which UTC reads the same. */
export type WallTime = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** To the minute. */
export function wallTimeAt(instant: number, timeZone: string): WallTime {
  return readClock(clockOf(timeZone).format(instant));
}

/** On an iPhone the user's 12-hour switch overrides the format that was asked for. */
export function readClock(text: string): WallTime {
  const [month = NaN, day, year = NaN, hour = NaN, minute] = text.split(/\D+/).map(Number);
  const afternoon = /PM/i.test(text) ? 12 : 0;
  const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + afternoon : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

/** When the clocks next read this. They read some times twice in autumn, and skip some in spring. */
export function nextInstantOf(wall: WallTime, timeZone: string, after: number): number {
  const byOffsetAt = (instant: number) => wall - (wallTimeAt(instant, timeZone) - instant);
  const [before, since] = [byOffsetAt(wall - DAY_MS), byOffsetAt(wall + DAY_MS)];
  if (before === since) return before;
  const reads = (instant: number) => instant > after && wallTimeAt(instant, timeZone) === wall;
  return [before, since].find(reads) ?? before;
}

/** The date that reads this in the device's own zone, or a later time where that zone skips it. */
export function deviceDateOf(wall: WallTime): Date {
  const utc = new Date(wall);
  const day = [utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate()] as const;
  return new Date(...day, utc.getUTCHours(), utc.getUTCMinutes());
}

export function deviceWallTime(date: Date): WallTime {
  return date.getTime() - date.getTimezoneOffset() * MINUTE_MS;
}

/** In the hour after the device's clocks go forward, a date may stand for a time that they skipped. */
export function followsDeviceGap(date: Date): boolean {
  return new Date(date.getTime() - HOUR_MS).getTimezoneOffset() > date.getTimezoneOffset();
}
