import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxHolds, WORLD, type Box } from '../../src/geo.ts';
import { bboxSchema, formatBbox, widenBox } from '../../src/wire/bbox.ts';

const degrees = (limit: number) =>
  fc.oneof(
    fc.double({ min: -limit, max: limit, noNaN: true }),
    fc.integer({ min: -limit * 10, max: limit * 10 }).map((tenths) => tenths / 10),
  );
const anyBox = fc
  .tuple(degrees(90), degrees(180), degrees(90), degrees(180))
  .map(([a, west, b, east]): Box => [Math.min(a, b) + 0, west + 0, Math.max(a, b) + 0, east + 0]);

test('any box is read back as it was written', () => {
  fc.assert(
    fc.property(anyBox, (box) => {
      expect(bboxSchema.parse(formatBbox(box))).toEqual(box);
    }),
  );
});

test('spaces around the numbers do no harm', () => {
  expect(bboxSchema.parse(' 52.3, 13 ,52.7, +13.8')).toEqual([52.3, 13, 52.7, 13.8]);
});

test.each([
  [undefined, 'four numbers'],
  ['1,2,3', 'four numbers'],
  ['52,3,13,1,52,7,13,8', 'four numbers'],
  ['1,,3,4', 'a number as its west edge'],
  ['1,2,NaN,4', 'a number as its north edge'],
  ['1,2,3,0x10', 'a number as its east edge'],
  ['-91,2,3,4', 'south edge between -90 and 90'],
  ['1,2,3,1e999', 'east edge between -180 and 180'],
  ['3,2,1,4', 'south edge above its north edge'],
  [`1,2,3,4.${'0'.repeat(200)}`, 'at most 200 characters'],
])('the bbox %j is refused, naming "%s"', (bbox, cause) => {
  const messages = bboxSchema.safeParse(bbox).error?.issues.map(({ message }) => message);
  expect(messages).toEqual([expect.stringContaining(cause)]);
});

test('any text gives a box on the globe, or a message of ours', () => {
  const item = fc.oneof(
    { arbitrary: degrees(200).map(String), weight: 8 },
    { arbitrary: fc.double().map(String), weight: 1 },
    { arbitrary: fc.stringMatching(/^[-+.e\dx ]{0,6}$/), weight: 1 },
  );
  const nearMiss = fc.array(item, { minLength: 3, maxLength: 5 }).map((items) => items.join());
  fc.assert(
    fc.property(fc.oneof(nearMiss, fc.string({ unit: 'binary' })), (text) => {
      const { data, error } = bboxSchema.safeParse(text);
      if (error) return error.issues.every(({ message }) => message.startsWith('must '));
      const [south, west, north, east] = data;
      const corners = [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ];
      return south <= north && corners.every((corner) => boxHolds(WORLD, corner));
    }),
    { numRuns: 5000 },
  );
});

test('a widened box has even edges, and holds every point that the box held', () => {
  fc.assert(
    fc.property(anyBox, degrees(180), (box, lon) => {
      const wide = widenBox(box);
      expect(wide.every((edge) => edge % 2 === 0)).toBe(true);
      expect(widenBox(wide)).toEqual(wide);
      const held = [lon, box[1], box[3]]
        .flatMap((lon) => [box[0], box[2]].map((lat) => ({ lat, lon })))
        .filter((point) => boxHolds(box, point));
      expect(held.filter((point) => !boxHolds(wide, point))).toEqual([]);
    }),
    { numRuns: 1000, examples: [[[0, 11.5, 1, 10.5], -100]] },
  );
});

test('a box is widened no further than it must be, across the date line too', () => {
  expect(widenBox([52.4, 13.2, 52.6, 13.6])).toEqual([52, 12, 54, 14]);
  expect(widenBox([-17, 179.5, -16.5, -179.5])).toEqual([-18, 178, -16, -178]);
});
