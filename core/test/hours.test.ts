import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { judge } from '../src/hours/judge.ts';
import { openingOf } from '../src/hours/opening.ts';
import { readClock } from '../src/hours/wall-clock.ts';
import { aTable } from './support/a-table.ts';
import { hasRealData, realData } from './support/real-data.ts';

const BERLIN = { lat: 52.52, lon: 13.405, timeZone: 'Europe/Berlin', country: 'de' };
const LONDON = { lat: 51.5, lon: -0.12, timeZone: 'Europe/London', country: 'gb' };
const NEW_YORK = { lat: 40.71, lon: -74, timeZone: 'America/New_York', country: 'us' };
const KATHMANDU = { lat: 27.7, lon: 85.3, timeZone: 'Asia/Kathmandu', country: 'np' };

const on = (time: string, text: string, venue = BERLIN) =>
  judge({ ...venue, text }, Date.parse(time));
const until = (state: string, time: string, daysAhead = 0, { timeZone } = BERLIN) => ({
  state,
  change: { at: Date.parse(time), timeZone, daysAhead },
});
const UNKNOWN = { state: 'unknown' };

function recordLog() {
  const lines: unknown[] = [];
  for (const level of ['log', 'warn', 'error'] as const) {
    vi.spyOn(console, level).mockImplementation((line) => lines.push(line));
  }
  return lines;
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

// 9 January 2027 is a Saturday.
describe.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (zone) => {
  test.beforeEach(() => void vi.stubEnv('TZ', zone));

  test('a shop that is shut on Sundays opens on Monday', () => {
    const text = 'Mo-Sa 08:00-20:00; Su,PH off';
    expect(on('2027-01-10T12:00+01:00', text)).toEqual(until('closed', '2027-01-11T07:00Z', 1));
    expect(on('2027-01-10T12:00Z', text, LONDON)).toEqual(
      until('closed', '2027-01-11T08:00Z', 1, LONDON),
    );
  });

  test('a restaurant on its afternoon break opens again the same day', () => {
    expect(on('2027-01-09T15:00+01:00', 'Mo-Su 11:00-14:00,16:30-22:00')).toEqual(
      until('closed', '2027-01-09T16:30+01:00'),
    );
  });

  test('hours run on past midnight', () => {
    expect(on('2027-01-09T01:00+01:00', 'Fr 20:00-02:00')).toEqual(
      until('open', '2027-01-09T02:00+01:00'),
    );
  });

  test('a venue is judged on its own clock and calendar', () => {
    expect(on('2027-01-09T22:00Z', '09:00-18:00', NEW_YORK)).toEqual(
      until('open', '2027-01-09T18:00-05:00', 0, NEW_YORK),
    );
    expect(on('2027-01-10T02:00Z', '09:00-18:00', NEW_YORK)).toEqual(
      until('closed', '2027-01-10T09:00-05:00', 1, NEW_YORK),
    );
    expect(on('2027-01-09T08:59+05:45', '09:00-18:00', KATHMANDU)).toEqual(
      until('closed', '2027-01-09T09:00+05:45', 0, KATHMANDU),
    );
  });

  test('the sun sets at the venue', () => {
    const { change } = on('2027-01-09T12:00-05:00', 'sunrise-sunset', NEW_YORK) as any;
    expect(Math.abs(change.at - Date.parse('2027-01-09T16:47-05:00'))).toBeLessThan(3 * 60_000);
  });

  test('a closing time lies at its real instant on the nights when the clocks change', () => {
    expect(on('2027-03-27T23:00+01:00', '20:00-05:00')).toEqual(
      until('open', '2027-03-28T05:00+02:00', 1),
    );
    expect(on('2027-10-30T23:00+02:00', '20:00-05:00')).toEqual(
      until('open', '2027-10-31T05:00+01:00', 1),
    );
    expect(on('2027-10-31T02:15+01:00', '20:00-02:30')).toEqual(
      until('open', '2027-10-31T02:30+01:00'),
    );
  });
});

test('the hour that the device’s own clocks skip gives no wrong answer elsewhere', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(on('2027-03-28T02:15-04:00', '03:00-20:00', NEW_YORK)).toEqual(UNKNOWN);
  expect(on('2027-03-28T01:00-04:00', '20:00-02:00', NEW_YORK)).toEqual({
    state: 'open',
    change: null,
  });
  expect(on('2027-03-28T01:00-04:00', '20:00-04:00', NEW_YORK)).toEqual(
    until('open', '2027-03-28T04:00-04:00', 0, NEW_YORK),
  );
});

test.each([
  ['17:55', '17:55'],
  ['5:55\u202fPM', '17:55'],
  ['12:05 AM', '00:05'],
  ['12:05 pm', '12:05'],
  ['24:05', '00:05'],
])('a device that writes the time as %s means %s', (written, meant) => {
  expect(readClock(`1/7/2027, ${written}`)).toBe(Date.parse(`2027-01-07T${meant}Z`));
});

test('public holidays count, and are unknown where the regions of a country differ', () => {
  const text = 'Mo-Su 08:00-20:00; PH off';
  expect(on('2027-12-24T21:00+01:00', text)).toEqual(until('closed', '2027-12-27T07:00Z', 3));
  expect(on('2027-01-01T12:00Z', text, LONDON).state).toBe('closed');
  expect(on('2027-03-17T12:00Z', text, LONDON)).toEqual(UNKNOWN);
});

test('no change is named when there is none within a week', () => {
  expect(on('2027-01-09T12:00Z', '24/7')).toEqual({ state: 'open', change: null });
  expect(on('2027-01-09T12:00Z', 'Apr-Oct 08:00-20:00')).toEqual({ state: 'closed', change: null });
});

test.each(['Mo-Fr 9:00-5:00', '10:00-04:00', 'Mo 08:00-12:00; Tu-Fr 8-6'])(
  '%s may mean the afternoon, so it is open only while both readings agree',
  (text) => {
    expect(on('2027-01-12T13:00+01:00', text)).toEqual({ state: 'open', change: null });
    expect(on('2027-01-12T21:00+01:00', text)).toEqual(UNKNOWN);
    expect(on('2027-01-13T07:00+01:00', text).state).toBe('closed');
  },
);

test.each(['18:00-05:00', '18:10-04:00', '10:00-02:00', '10am-4am'])(
  '%s is open at midnight',
  (text) => {
    expect(on('2027-01-13T00:00+01:00', text).state).toBe('open');
  },
);

test('a season without times is closed in winter, but not open all summer night', () => {
  expect(on('2027-01-09T12:00Z', 'Apr-Oct').state).toBe('closed');
  expect(on('2027-06-09T01:00Z', 'Apr-Oct')).toEqual(UNKNOWN);
});

test.each([
  'Nov-Mar off',
  'Nov-Mar off;',
  'Nov-Mar Closed',
  'Nov-Mar off "frost"',
  'Sa,Su closed; PH off',
  'sunset-sunrise off',
])('%s says when a place is closed, and no more', (text) => {
  expect(on('2027-01-09T03:00Z', text)).toEqual({ state: 'closed', change: null });
  expect(on('2027-06-09T12:00Z', text)).toEqual(UNKNOWN);
});

test('a closing rule after a comma leaves the hours before it as they are', () => {
  expect(on('2027-01-09T03:00Z', 'Mo-Sa 06:00-22:00, Su,PH off')).toEqual(
    until('closed', '2027-01-09T05:00Z'),
  );
  expect(on('2027-01-09T12:00Z', 'Mo-Sa 06:00-22:00, Su,PH off').state).toBe('open');
});

test.each(['when the park is open', '"see library hours"', 'Shopping Hours', ';'])(
  '%s is neither open nor closed',
  (text) => expect(on('2027-01-09T12:00Z', text)).toEqual(UNKNOWN),
);

test('missing, overlong or unplaceable hours are unknown', async () => {
  const now = Date.parse('2027-01-09T12:00Z');
  const overlong = `${'Mo 08:00-20:00; '.repeat(16)}Su off`;
  expect(await openingOf(aTable(), now)).toEqual(UNKNOWN);
  expect(await openingOf(aTable({ opening_hours: overlong }), now)).toEqual(UNKNOWN);
  expect(judge({ ...BERLIN, text: '24/7', timeZone: 'Mars/Olympus' }, now)).toEqual(UNKNOWN);
});

test('a table closes on the minute', async () => {
  const table = aTable({ opening_hours: '09:00-18:00' });
  const closing = Date.parse('2027-01-09T18:00+01:00');
  expect(await openingOf(table, closing - 1)).toEqual(until('open', '2027-01-09T18:00+01:00'));
  expect((await openingOf(table, closing)).state).toBe('closed');
});

test('any jumble of hours gives a verdict, with its change ahead, and logs nothing', () => {
  const log = recordLog();
  const parts =
    'Mo,Fr,Su,PH,SH,Jan,Dec,week,easter,sunset,off,open,24/7,08:00,26:30,2027,31,0,+,-,/,:,;,||,[,],(,),",days, ';
  const part = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(',', '08:00-18:00', 'Mo-Fr', ...parts.split(',')) },
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const minute = fc.integer({ min: 29_900_000, max: 30_500_000 });
  fc.assert(
    fc.property(fc.array(part), fc.constantFrom(BERLIN, LONDON), minute, (words, venue, at) => {
      const now = at * 60_000;
      const { change } = judge({ ...venue, text: words.join(' ') }, now) as any;
      expect(change?.at ?? Infinity).toBeGreaterThan(now);
    }),
    { numRuns: 1000 },
  );
  expect(log).toEqual([]);
});

test.runIf(hasRealData)('nearly every real value is understood, and none logs', () => {
  const log = recordLog();
  const values: string[] = ['tables.json', 'venues.json']
    .flatMap((name) => JSON.parse(readFileSync(realData(name), 'utf8')).elements)
    .flatMap(({ tags }) => tags.opening_hours ?? []);
  const texts = [...new Set(values)];
  const understood = [BERLIN, LONDON, KATHMANDU].map(
    (venue) =>
      texts.filter((text) => on('2027-01-09T11:00Z', text, venue).state !== 'unknown').length,
  );
  expect(log).toEqual([]);
  expect(Math.min(understood[0], understood[1]) / texts.length).toBeGreaterThan(0.94);
});
