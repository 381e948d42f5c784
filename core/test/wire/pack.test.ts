import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tableSchema } from '../../src/table.ts';
import { SLICE_SIZE } from '../../src/wire/format.ts';
import { pack, type Contents } from '../../src/wire/pack.ts';
import { MAX_PACK_LENGTH, unpack, WireError } from '../../src/wire/unpack.ts';
import { aTable } from '../support/a-table.ts';
import { asPacked } from '../support/as-packed.ts';

const HEADER = { kind: 'world', epoch: 'first', asOf: '2026-05-01T10:00:00.000Z' } as const;

function packed(contents: Partial<Contents>) {
  return [...pack({ ...HEADER, tables: [], ...contents })].join('');
}

const unpacked = (text: string) => unpack(text.split('\n'));
const tablesOf = (text: string) => [...unpacked(text).slices].flat();

function failureOf(text: string) {
  try {
    tablesOf(text);
  } catch (error) {
    if (error instanceof WireError) return error.reason;
    throw error;
  }
}

const many = (length: number) =>
  Array.from({ length }, (_, index) =>
    aTable(
      {
        name: `Café ${index}`,
        level: `${index % 700}`,
        opening_hours: `Mo 0${index % 9}:00-18:00`,
      },
      { osmId: 13_000_000_000 + index, lat: index / 100, lon: -index / 100 },
    ),
  );

const text = fc.string({ unit: 'binary' });
const anyTable = fc
  .tuple(
    fc.record(
      {
        name: text,
        'addr:street': text,
        opening_hours: text,
        charge: text,
        level: text,
        'changing_table:location': fc.oneof(text, fc.constantFrom('male_toilet', 'room;outdoor')),
        wheelchair: fc.constantFrom('yes', 'limited', 'no'),
        access: fc.constantFrom('customers', 'key'),
        highchair: fc.constantFrom('yes', 'no'),
        kids_area: fc.constantFrom('yes', 'no'),
        female: fc.constant('yes'),
      },
      { requiredKeys: [] },
    ),
    fc.record({
      osmType: fc.constantFrom('node', 'way', 'relation'),
      osmId: fc.maxSafeNat(),
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      version: fc.integer({ min: 1 }),
      editedAt: fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString()),
    }),
  )
  .map(([tags, place]) => aTable(tags, place));

test('any tables come out of a pack as they went in, to the metre and the day', () => {
  fc.assert(
    fc.property(fc.array(anyTable), (tables) => {
      expect(tablesOf(packed({ tables }))).toEqual(tables.map(asPacked));
    }),
  );
});

test.each([
  [SLICE_SIZE, [SLICE_SIZE]],
  [2 * SLICE_SIZE + 1, [SLICE_SIZE, SLICE_SIZE, 1]],
])('%i tables are unpacked in slices of %j', (count, sizes) => {
  const tables = many(count);
  const slices = [...unpacked(packed({ tables })).slices];
  expect(slices.map((slice) => slice.length)).toEqual(sizes);
  expect(slices.flat()).toEqual(tables.map(asPacked));
});

test('changes carry their epoch, as-of time and removals, even with no table', () => {
  const removed = [{ osmType: 'way', osmId: 7 }] as const;
  const changes = unpacked(packed({ kind: 'changes', removed }));
  expect(changes).toMatchObject({ ...HEADER, kind: 'changes', count: 0, removed });
});

test('a pack cut anywhere is refused before any table is read', () => {
  const whole = packed({ tables: many(SLICE_SIZE + 1) });
  const lineEnds = [...whole.matchAll(/\n(?=.)/g)].map(({ index }): [number] => [index + 1]);
  fc.assert(
    fc.property(fc.nat(whole.length - 1), (length) => {
      expect(() => unpacked(whole.slice(0, length))).toThrow('cut short');
    }),
    { examples: [[0], ...lineEnds] },
  );
});

test.each(['<!DOCTYPE html><title>Hotel Wi-Fi</title>\n', '{"message":"Hello"}\n', '[]'])(
  '%j is not taken for table data',
  (body) => expect(failureOf(body)).toBe('not-a-pack'),
);

test('a newer format is named as such, whatever follows its version', () => {
  expect(failureOf('{"changingTables":2,\u0000\u0001')).toBe('newer-format');
  expect(failureOf('{"changingTables":10}\n')).toBe('newer-format');
});

test('fields that a later server adds are ignored', () => {
  const tables = many(3);
  const extended = packed({ tables }).replaceAll('"kind":', '"sink":true,"kind":');
  expect(tablesOf(extended)).toEqual(tables.map(asPacked));
});

test('a body past the size limit is refused', () => {
  expect(failureOf(packed({}).padEnd(MAX_PACK_LENGTH + 1))).toBe('too-large');
});

test('a pack with more or fewer tables than it announces is damaged', () => {
  const whole = packed({ tables: many(3) });
  for (const count of [0, 2, 4]) {
    expect(failureOf(whole.replace('"count":3', `"count":${count}`))).toBe('damaged');
  }
});

test('a mangled pack gives valid tables or a typed failure', () => {
  const whole = packed({ tables: many(3) });
  const insert = fc.oneof(
    fc.string({ maxLength: 3 }),
    fc.constantFrom('-', '999', '1e300', 'null', '[]', '"', '\n', '.5'),
  );
  fc.assert(
    fc.property(fc.noBias(fc.nat(whole.length)), fc.nat(3), insert, (at, cut, added) => {
      const mangled = whole.slice(0, at) + added + whole.slice(at + cut);
      if (failureOf(mangled)) return;
      expect(tableSchema.array().length(3).safeParse(tablesOf(mangled)).error).toBeUndefined();
    }),
    { numRuns: 5000, examples: [[whole.indexOf('"day":{"least":') + 15, 0, '999']] },
  );
});
