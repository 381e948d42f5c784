import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clipToCity, fitsACity, middleOf } from '../../src/cities/city-box.ts';
import { percentAnswered } from '../../src/cities/coverage.ts';
import { boundsOf, pathOf, positionsOf } from '../../src/cities/street-line.ts';
import { boxAround, boxHolds, boxOf, distanceM } from '../../src/geo.ts';

const degrees = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);

describe('the box of a city', () => {
  test('is left alone up to 50 × 50 km', () => {
    for (const lat of [0, 52.5, -55, 78]) {
      const box = boxAround({ lat, lon: 15 }, 25_000);
      expect(clipToCity(box, { lat, lon: 15 })).toBe(box);
    }
  });

  test('is clipped around the centre, not the middle of far islands', () => {
    const tokyo = { lat: 35.6, lon: 139.7 };
    const [south, west, north, east] = clipToCity([20.2, 135.8, 35.9, 154.2], tokyo);
    expect(distanceM(middleOf([south, west, north, east]), tokyo)).toBeLessThan(1);
    expect(distanceM({ lat: south, lon: west }, { lat: north, lon: west })).toBeCloseTo(50_000);
    expect(distanceM({ ...tokyo, lon: west }, { ...tokyo, lon: east })).toBeCloseTo(50_000, -1);
  });

  test('always fits and holds its centre, at the date line and the poles too', () => {
    const reach = degrees(0.001, 8);
    const reaches = fc.tuple(reach, reach, reach, reach);
    fc.assert(
      fc.property(degrees(-89.99, 89.99), degrees(-180, 180), reaches, (lat, lon, [s, w, n, e]) => {
        const box = clipToCity(boxOf(lat - s, lon - w, lat + n, lon + e), { lat, lon });
        expect([fitsACity(box), boxHolds(box, { lat, lon })]).toEqual([true, true]);
      }),
      { numRuns: 2000 },
    );
  });
});

test('coverage rounds down, and has no figure without tables', () => {
  expect(percentAnswered({ known: 999, total: 1000 })).toBe(99);
  expect(percentAnswered({ known: 29, total: 100 })).toBe(29);
  expect(percentAnswered({ known: 3, total: 3 })).toBe(100);
  expect(percentAnswered({ known: 0, total: 0 })).toBeNull();
});

test('a path gives its positions back, and its bounds hold them', () => {
  const positions = fc.array(fc.tuple(degrees(-180, 180), degrees(-85, 85)), { minLength: 2 });
  fc.assert(
    fc.property(positions, (line) => {
      expect(positionsOf(pathOf(line))).toEqual(line);
      const { south, west, height, width } = boundsOf(pathOf(line));
      expect((south + height) / 1e5).toBe(Math.max(...line.map(([, lat]) => lat)));
      expect((west + width) / 1e5).toBe(Math.max(...line.map(([lon]) => lon)));
    }),
  );
});
