import { offset } from '@changing-table/dev/sample/offset';
import { expect, test } from 'vitest';
import { isOnSite } from '../../src/features/answers/on-site.ts';

const fix = { lat: 52.52, lon: 13.405, accuracyM: 10, takenAt: 0 };

test('only a fresh, precise fix within 50 m spares the confirmation', () => {
  expect(isOnSite(fix, offset(fix, 49, 0), 0)).toBe(true);
  expect(isOnSite(fix, offset(fix, 51, 0), 0)).toBe(false);
  expect(isOnSite({ ...fix, accuracyM: 80 }, fix, 0)).toBe(false);
  expect(isOnSite(fix, fix, 10 * 60_000)).toBe(false);
  expect(isOnSite(null, fix, 0)).toBe(false);
});
