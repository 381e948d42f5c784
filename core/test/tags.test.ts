import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { colourOf } from '../src/colour.ts';
import { tableSchema } from '../src/table.ts';
import { ANSWERABLE_KEYS, retag } from '../src/tags/read-table.ts';
import { aTable, read } from './support/a-table.ts';
import { hasRealData, realData } from './support/real-data.ts';

const at = (location, tags = {}) => aTable({ 'changing_table:location': location, ...tags });

describe('the room', () => {
  test.each([
    ['female_toilet', 'female'],
    ['male_toilet', 'male'],
    ['Female Toilets', 'female'],
    [' male ,FEMALE_TOILET;', 'unisex'],
    ['unisex', 'unisex'],
    ['room', 'unisex'],
    ['sales_area', 'unisex'],
    ['outdoor', 'unisex'],
    ['wheelchair_toilet;dedicated_room', 'dedicated'],
    ['male_toilet;wheelchair-toilet', 'wheelchair'],
    ['not in the male_toilet', 'unknown'],
    ['constructor', 'unknown'],
    ['', 'unknown'],
  ])('"%s" reads as %s', (location, room) => {
    expect(at(location).room).toBe(room);
  });

  test('names each place and keeps unreadable text as typed', () => {
    expect(at('male_toilet; Behind the Bar ;female_toilet')).toMatchObject({
      spots: ['female_toilet', 'male_toilet'],
      roomText: 'Behind the Bar',
    });
  });

  test.each([
    ['room', { female: 'yes' }, 'female', true],
    ['wheelchair_toilet', { male: 'yes' }, 'male', true],
    ['', { female: 'yes', male: 'no' }, 'female', true],
    ['', { female: 'yes' }, 'unknown', false],
    ['room', { male: 'no' }, 'female', true],
    ['wheelchair_toilet', { female: 'no' }, 'male', true],
    ['', { female: 'no' }, 'unknown', false],
    ['room', { male: 'no', unisex: 'yes' }, 'unisex', false],
    ['wheelchair_toilet', { female: 'no', male: 'no' }, 'wheelchair', false],
    ['room', { female: 'yes', unisex: 'yes' }, 'unisex', false],
    ['dedicated_room', { female: 'yes', male: 'no' }, 'dedicated', false],
  ])('"%s" in toilets marked %j is %s', (location, tags, room, roomInferred) => {
    expect(at(location, tags)).toMatchObject({ room, roomInferred });
  });

  test("changing_table=room is a separate room, unless that lies in the women's toilets", () => {
    expect(aTable({ changing_table: 'room' }).room).toBe('dedicated');
    expect(at('female_toilet', { changing_table: 'room' }).room).toBe('female');
  });

  test.each([
    ['female', 'red', 'green'],
    ['male', 'green', 'red'],
    ['unisex', 'green', 'green'],
    ['wheelchair', 'green', 'green'],
    ['dedicated', 'green', 'green'],
    ['unknown', 'grey', 'grey'],
  ])('%s is %s for a dad and %s for a mum', (room, dad, mum) => {
    expect([colourOf(room, 'dad'), colourOf(room, 'mum')]).toEqual([dad, mum]);
  });
});

describe('getting in', () => {
  test.each([
    { amenity: 'toilets', changing_table: 'no' },
    { amenity: 'toilets', access: 'Private' },
    { amenity: 'toilets', access: 'employees' },
    { shop: 'chemist', 'toilets:access': 'staff' },
    { amenity: 'toilets', access: 'students;members' },
    { amenity: 'cafe', access: 'yes', 'changing_table:access': 'no' },
    { 'abandoned:shop': 'mall' },
    { shop: 'vacant' },
    { amenity: 'toilets', disused: 'yes' },
  ])('%j is not listed', (tags) => {
    expect(read({ changing_table: 'yes', ...tags })).toBeNull();
  });

  test.each([
    ['wheelchair_toilet', { centralkey: 'eurokey' }, 'centralKey'],
    ['wheelchair_toilet;female_toilet', { centralkey: 'eurokey' }, 'centralKey'],
    ['wheelchair_toilet;unisex_toilet', { centralkey: 'eurokey' }, null],
    ['wheelchair_toilet', { centralkey: 'no' }, null],
    ['', { access: 'yes', centralkey: 'nks' }, null],
    ['', { access: 'no', centralkey: 'nks' }, 'centralKey'],
    ['', { access: 'centralkey' }, 'centralKey'],
    ['', { access: 'key' }, 'key'],
    ['', { access: 'permit' }, 'permit'],
    ['unisex_toilet', { locked: 'yes' }, 'key'],
    ['unisex_toilet', { locked: 'yes', centralkey: 'nks' }, 'centralKey'],
    ['unisex_toilet', { locked: 'no' }, null],
  ])('"%s" with %j has the lock %s', (location, tags, lock) => {
    expect(at(location, tags).lock).toBe(lock);
  });

  test.each([
    ['customers', true],
    ['travelers', true],
    ['Customers only', true],
    ['employees;customers', true],
    ['destination', true],
    ['yes', false],
    ['public', false],
    ['permissive', false],
    ['unknown', false],
    ['key', false],
  ])('with access "%s", for customers only is %s', (access, customersOnly) => {
    expect(aTable({ access }).customersOnly).toBe(customersOnly);
  });

  test.each([
    [{}, null],
    [{ fee: 'no' }, false],
    [{ fee: 'yes' }, true],
    [{ fee: '20p' }, '20p'],
    [{ fee: 'yes', charge: '1 CHF', 'changing_table:fee': 'no' }, '1 CHF'],
  ])('%j costs %s', (tags, fee) => {
    expect(aTable(tags).fee).toBe(fee);
  });
});

test('an absent amenity is not recorded, which differs from no', () => {
  expect(aTable({ highchair: '0' })).toMatchObject({
    highChair: false,
    highChairRecorded: true,
    playCorner: false,
    playCornerRecorded: false,
  });
});

test("a café's toilet says nothing of its entrance", () => {
  const tags = { 'toilets:wheelchair': 'designated' };
  expect(aTable({ ...tags, amenity: 'cafe' })).toMatchObject({
    wheelchair: null,
    toiletWheelchair: 'yes',
  });
  expect(aTable(tags).wheelchair).toBe('yes');
});

const anyValue = fc.oneof(
  fc.constantFrom(
    'yes',
    'no',
    'limited',
    'room',
    'key',
    'wheelchair_toilet',
    'female;male',
    '__proto__',
  ),
  fc.string({ unit: 'binary' }),
);
const tagsOf = (...keys) => fc.dictionary(fc.constantFrom(...keys), anyValue);

test('any tags give a valid record or none', () => {
  const keys = [...ANSWERABLE_KEYS, 'amenity', 'name', 'fee', 'charge', 'level', 'highchair'];
  fc.assert(
    fc.property(tagsOf(...keys), (tags) => {
      const table = read({ changing_table: 'yes', ...tags });
      expect(tableSchema.nullable().parse(table)).toEqual(table);
    }),
    { numRuns: 1000 },
  );
});

test('retagging a record equals reading the whole changed object', () => {
  fc.assert(
    fc.property(tagsOf(...ANSWERABLE_KEYS), tagsOf(...ANSWERABLE_KEYS), (before, change) => {
      const tags = { amenity: 'toilets', changing_table: 'yes', fee: '20p', ...before };
      const table = read(tags);
      fc.pre(table !== null);
      expect(retag(table, { ...table.tags, ...change })).toEqual(read({ ...tags, ...change }));
    }),
    { numRuns: 1000 },
  );
});

const CASES = realData('../cases/tags.json');

test.runIf(existsSync(CASES))('the model-labelled cases beside the real sample hold', () => {
  for (const { why, tags, expect: expected } of JSON.parse(readFileSync(CASES, 'utf8')).cases) {
    expect({ table: read(tags) }, why).toMatchObject({ table: expected });
  }
});

test.runIf(hasRealData)('every real object gives a valid record or none', () => {
  const { elements } = JSON.parse(readFileSync(realData('tables.json'), 'utf8'));
  const tables = elements.map(({ tags }) => read(tags)).filter(Boolean);
  expect(tableSchema.array().parse(tables).length).toBeGreaterThan(3400);
});
