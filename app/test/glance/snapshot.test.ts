import fc from 'fast-check';
import { expect, test } from 'vitest';
import { notReadySnapshot } from '../../src/features/glance/snapshot-of.ts';
import { frameAt, parseSnapshot } from '../../src/features/glance/snapshot.ts';

test('a stored snapshot that is cut short or garbled reads as none, or as a whole one', () => {
  const text = JSON.stringify(notReadySnapshot());
  const place = fc.nat(text.length);
  const garbled = fc
    .tuple(place, fc.string({ maxLength: 3 }), place)
    .map(([end, noise, start]) => text.slice(0, end) + noise + text.slice(start));

  fc.assert(
    fc.property(fc.oneof(garbled, fc.json()), (stored) => {
      const snapshot = parseSnapshot(stored);
      return snapshot === null || typeof frameAt(snapshot, 0).title === 'string';
    }),
    { numRuns: 1000 },
  );
});

test('a stored snapshot past 50,000 characters is not read', () => {
  const text = JSON.stringify(notReadySnapshot());
  expect(parseSnapshot(text.padEnd(50_000))).not.toBeNull();
  expect(parseSnapshot(text.padEnd(50_001))).toBeNull();
});
