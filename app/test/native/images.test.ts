import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { markerList } from '../../scripts/art/markers.mts';

test('the marker images were drawn from the pins as they are now (npm run images -w app)', () => {
  const listed = readFileSync(new URL('../../assets/markers/images.ts', import.meta.url), 'utf8');
  expect(listed).toBe(markerList());
});
