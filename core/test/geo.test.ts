import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  bearing,
  boxAround,
  boxHolds,
  directionOf,
  distanceM,
  splitAtDateLine,
} from '../src/geo.ts';

test('a degree of the equator is 111,195 m', () => {
  expect(distanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(111_195, 0);
});

test('the way across the date line is the short one', () => {
  const [from, to] = [
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.99 },
  ];
  expect(distanceM(from, to)).toBeCloseTo(2224, 0);
  expect(directionOf(bearing(from, to))).toBe('e');
});

test.each([
  [0, 'n'],
  [22.4, 'n'],
  [22.5, 'ne'],
  [180, 's'],
  [300, 'nw'],
  [359, 'n'],
])('%d° is %s', (degrees, direction) => {
  expect(directionOf(degrees)).toBe(direction);
});

test('the box around a point holds everything within its radius, anywhere on earth', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record({ lat: within(90), lon: within(180) });
  fc.assert(
    fc.property(point, point, (centre, other) => {
      const box = boxAround(centre, distanceM(centre, other) + 1);
      expect(boxHolds(box, other)).toBe(true);
      expect(splitAtDateLine(box).some((half) => boxHolds(half, other))).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
