import { colourOf } from '@changing-table/core/colour';
import { passes } from '@changing-table/core/filters';
import { distanceM, wrapLon } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aTable } from '../../../core/test/support/a-table.ts';
import { DAD, HOME, MENS, openWithWorld, tableAt, WOMENS } from '../support/open-finding.ts';

afterEach(() => void vi.useRealTimers());

async function nearestOf(tables, wishes = {}, origin = HOME): Promise<any> {
  return (await openWithWorld(tables)).tables.nearest(origin, { ...DAD, ...wishes });
}
const ids = ({ lead, next, grey }) => ({
  lead: lead?.table.osmId,
  next: next.map(({ table }) => table.osmId),
  grey: grey?.table.osmId,
});

test('each parent is led past the table that they cannot reach', async () => {
  const tables = [tableAt(100, WOMENS), tableAt(300, MENS), tableAt(1200, MENS)];
  expect(ids(await nearestOf(tables))).toEqual({ lead: 300, next: [1200] });
  expect(ids(await nearestOf(tables, { view: 'mum' }))).toEqual({ lead: 100, next: [] });
});

test('an open table leads, a closed one says when it opens, and one without hours says nothing', async () => {
  vi.setSystemTime('2027-01-09T09:00+01:00');
  const result = await nearestOf([
    tableAt(100, { ...MENS, opening_hours: '10:00-18:00' }),
    tableAt(300, { ...MENS, opening_hours: '08:00-18:00' }),
    tableAt(400, MENS),
  ]);
  expect(ids(result)).toEqual({ lead: 300, next: [100, 400] });
  expect(result.next.map(({ opening }) => opening)).toMatchObject([
    { state: 'closed', change: { at: Date.parse('2027-01-09T10:00+01:00') } },
    { state: 'unknown' },
  ]);
});

test('hours that cannot be read keep their text and never count as closed', async () => {
  const text = 'when the park is open';
  const { lead } = await nearestOf([
    tableAt(100, { ...MENS, opening_hours: text }),
    tableAt(300, MENS),
  ]);
  expect(lead).toMatchObject({ table: { hours: { text } }, opening: { state: 'unknown' } });
});

test('an open table leads however many closed ones are nearer, and else the nearest does', async () => {
  const closed = Array.from({ length: 60 }, (_, index) =>
    tableAt(10 + index * 10, { ...MENS, opening_hours: 'off' }),
  );
  expect(ids(await nearestOf([...closed, tableAt(40_000, MENS)]))).toEqual({
    lead: 40_000,
    next: [10, 20, 30, 40, 50, 60, 70, 80, 90],
  });
  expect(ids(await nearestOf(closed)).lead).toBe(10);
});

test.each([
  [{ centralkey: 'eurokey', 'changing_table:location': 'wheelchair_toilet' }, 100],
  [{ ...MENS, access: 'centralkey' }, 100],
  [{ ...MENS, access: 'key' }, 300],
  [{ ...MENS, access: 'permit' }, 300],
])('%o is locked, and with a central key the lead is at %i m', async (tags, withKey) => {
  const tables = [tableAt(100, tags), tableAt(300, MENS)];
  expect(await nearestOf(tables)).toMatchObject({
    lead: { table: { osmId: 300 }, locked: false },
    next: [{ locked: true }],
  });
  expect(ids(await nearestOf(tables, { hasCentralKey: true })).lead).toBe(withKey);
});

test('open toilets with a key for one cubicle and no room are grey and not locked', async () => {
  const { grey } = await nearestOf([tableAt(100, { access: 'yes', centralkey: 'nks' })]);
  expect(grey).toMatchObject({ table: { osmId: 100 }, locked: false });
});

test('a row carries what decides a visit, and its name exactly as typed', async () => {
  const name = '<img src=x onerror=alert(1)> & "Söhne"\'); DROP TABLE tables; -- 🚼\\';
  const tags = { ...MENS, name, 'toilets:access': 'customers', fee: '20p', level: '-1' };
  const { lead } = await nearestOf([tableAt(100, tags)]);
  expect(lead.table).toMatchObject({ name, customersOnly: true, fee: '20p', floor: '-1' });
});

test('a grey table is offered only if it is closer, and also when nothing is reachable', async () => {
  expect(ids(await nearestOf([tableAt(80), tableAt(300, MENS)])).grey).toBe(80);
  expect(ids(await nearestOf([tableAt(300, MENS), tableAt(400)])).grey).toBeUndefined();
  expect(ids(await nearestOf([tableAt(80, { opening_hours: 'off' }), tableAt(90)])).grey).toBe(90);
  expect(ids(await nearestOf([tableAt(49_990), tableAt(50_010, MENS)]))).toEqual({
    next: [],
    grey: 49_990,
  });
});

test('a table across the date line is found', async () => {
  const across = aTable(MENS, { lat: 0, lon: -179.99 });
  const { lead } = await nearestOf([across], {}, { lat: 0, lon: 179.99 });
  expect(Math.round(lead.distanceM)).toBe(2224);
});

const someTags = fc.record(
  {
    'changing_table:location': fc.constantFrom('male_toilet', 'female_toilet', 'room', 'room', ''),
    opening_hours: fc.constantFrom('off', 'off', '24/7', 'ask'),
    access: fc.constantFrom('yes', 'key', 'centralkey'),
    wheelchair: fc.constantFrom('yes', 'limited', 'no'),
    highchair: fc.constant('yes'),
    kids_area: fc.constant('yes'),
  },
  { requiredKeys: [] },
);
const rarely = fc.constantFrom(false, false, true);
const someWishes = fc.record({
  view: fc.constantFrom('dad', 'mum'),
  hasCentralKey: fc.boolean(),
  filters: fc.record({
    accessible: rarely,
    includingLimited: fc.boolean(),
    playCorner: rarely,
    highChair: rarely,
  }),
});

function scan(tables, origin, { view, filters, hasCentralKey }) {
  const usable = ({ table: { hours, lock } }) =>
    hours?.text !== 'off' && (!lock || (lock === 'centralKey' && hasCentralKey));
  const all = (colour) =>
    tables
      .filter((table) => colourOf(table.room, view) === colour && passes(table, filters))
      .map((table) => ({ table, metres: distanceM(origin, table) }))
      .filter(({ metres }) => metres <= 50_000)
      .sort((a, b) => a.metres - b.metres || a.table.osmId - b.table.osmId);
  const best = (list) => list.find(usable) ?? list[0];
  const lead = best(all('green'));
  const grey = best(all('grey').filter(({ metres }) => !lead || metres <= lead.metres - 1));
  const others = all('green').filter(({ table }) => table !== lead.table);
  return { lead, grey, next: others.slice(0, 9) };
}

test.each([
  ['in a city', HOME, 0.05],
  ['in the country', HOME, 1],
  ['at the date line', { lat: -17, lon: 180 }, 0.6],
  ['at the North Pole', { lat: 89.9, lon: 0 }, 180],
  ['at the South Pole', { lat: -90, lon: 77 }, 180],
])('Nearest equals a scan of every table and answer %s', async (_, centre, degrees) => {
  const share = fc.noBias(fc.integer({ min: -1e6, max: 1e6 })).map((step) => (step / 1e6) ** 3);
  const round = (value: number) => Math.round(value * 1e5) / 1e5;
  const point = fc.tuple(share, share).map(([north, east]) => ({
    lat: round(Math.max(-90, Math.min(90, centre.lat + north * Math.min(degrees, 0.7)))),
    lon: round(wrapLon(centre.lon + east * degrees)),
  }));
  const table = fc
    .tuple(someTags, point, fc.integer({ min: 1, max: 120 }))
    .map(([tags, place, osmId]) => aTable(tags, { ...place, osmId }));
  const tables = fc.uniqueArray(table, { selector: refOf, maxLength: 80, size: 'max' });
  const answers = fc.array(fc.tuple(table, rarely));

  await fc.assert(
    fc.asyncProperty(tables, answers, point, someWishes, async (stored, given, origin, wishes) => {
      const app = await openWithWorld(stored);
      const shown = new Map(stored.map((one) => [one.osmId, one]));
      for (const [one, isGone] of given) {
        app.answer(one, isGone ? null : one);
        if (isGone) shown.delete(one.osmId);
        else shown.set(one.osmId, one);
      }
      const result: any = await app.tables.nearest(origin, wishes);
      expect(ids(result)).toEqual(ids(scan([...shown.values()], origin, wishes)));
    }),
    { numRuns: 50 },
  );
});
