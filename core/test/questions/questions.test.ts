import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit, isDone } from '../../src/edits/edit.ts';
import { addNewPlace, addToPlace } from '../../src/questions/add-table.ts';
import { answerAnotherRoom } from '../../src/questions/another-room.ts';
import { answerGoneFromRoom } from '../../src/questions/gone-from-room.ts';
import { answerGone } from '../../src/questions/gone.ts';
import { readPlaceName } from '../../src/questions/place-name.ts';
import { answerRoom } from '../../src/questions/room.ts';
import { answerWheelchair } from '../../src/questions/wheelchair.ts';

const LOCATION = 'changing_table:location';
const TABLE = { changing_table: 'yes' };

const after = (tags, question, value?) => applyEdit(question(tags, value).edit, tags);

test.for([
  [undefined, 'female_toilet', 'female_toilet'],
  [undefined, 'both', 'female_toilet;male_toilet'],
  ['female_toilet', 'dedicated_room', 'dedicated_room'],
  ['hinten links, neben der Kasse', 'male_toilet', 'male_toilet;hinten links, neben der Kasse'],
  ['Female Toilet, ask staff', 'unisex_toilet', 'unisex_toilet;ask staff'],
])('the room %j, answered with %s, becomes %j', ([before, choice, expected]) => {
  const tags = { ...TABLE, ...(before && { [LOCATION]: before }) };
  expect(after(tags, answerRoom, choice)).toEqual({ ...TABLE, [LOCATION]: expected });
});

test('a room answer keeps a makeshift table makeshift', () => {
  expect(after({ changing_table: 'limited' }, answerRoom, 'both').changing_table).toBe('limited');
});

test('another room keeps the separate room that `changing_table=room` stood for', () => {
  expect(after({ changing_table: 'room' }, answerAnotherRoom, 'female_toilet')[LOCATION]).toBe(
    'female_toilet;dedicated_room',
  );
});

test("a table gone from the men's room stays in the women's", () => {
  const tags = { ...TABLE, [LOCATION]: 'female_toilet;male_toilet' };
  expect(after(tags, answerGoneFromRoom, 'male_toilet')).toEqual({
    ...TABLE,
    [LOCATION]: 'female_toilet',
  });
});

test('a removal clears what described the table, but not the adult table or the place', () => {
  const stays = { amenity: 'cafe', fee: 'no', 'changing_table:adult': 'yes' };
  const goes = { [LOCATION]: 'room', 'changing_table:count': '2', diaper: 'yes' };
  expect(after({ ...TABLE, ...stays, ...goes }, answerGone)).toEqual({
    ...stays,
    changing_table: 'no',
  });
});

test('yes to the wheelchair question keeps `designated`, and no replaces it', () => {
  const tags = { ...TABLE, wheelchair: 'designated' };
  expect(isDone(answerWheelchair(tags, 'yes').edit, tags)).toBe(true);
  expect(after(tags, answerWheelchair, 'no').wheelchair).toBe('no');
});

test('a new place holds only what the user said', () => {
  expect(
    addNewPlace('amenity=toilets', '', { room: 'wheelchair_toilet', kids_area: 'no' }).edit,
  ).toEqual({
    action: 'create',
    tags: { amenity: 'toilets', ...TABLE, [LOCATION]: 'wheelchair_toilet', kids_area: 'no' },
  });
});

test('adding a table to a place overwrites none of its amenities', () => {
  const cafe = { amenity: 'cafe', highchair: '3', 'kids_area:indoor': 'yes' };
  const said = { room: 'male_toilet', highchair: 'yes', kids_area: 'no', wheelchair: 'limited' };
  expect(after(cafe, addToPlace, said)).toEqual({
    ...cafe,
    ...TABLE,
    [LOCATION]: 'male_toilet',
    wheelchair: 'limited',
  });
});

test('adding a table to a place that has one adds the room', () => {
  const tags = { changing_table: 'limited', [LOCATION]: 'female_toilet' };
  expect(after(tags, addToPlace, { room: 'male_toilet' })).toEqual({
    ...tags,
    [LOCATION]: 'female_toilet;male_toilet',
  });
});

test.for([
  ['  Cafe\u0301 \n\tLinde\u00a0', 'Café Linde', 10],
  ['A\u0000\u007f\uffff\ud83d & "Söhne"', 'A & "Söhne"', 11],
  ['👶👶', '👶👶', 2],
] as const)('the typed name %j is written as %j', ([typed, name, length]) => {
  expect(readPlaceName(typed)).toEqual({ name, length });
});

test('any typed name comes out as text that XML can carry', () => {
  const anyCodeUnits = fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) });
  fc.assert(
    fc.property(anyCodeUnits, (typed) => {
      expect(readPlaceName(typed).name).toMatch(
        /^[ -~\u00a0-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]*$/u,
      );
    }),
    { numRuns: 1000 },
  );
});
