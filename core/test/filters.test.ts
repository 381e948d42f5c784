import { expect, test } from 'vitest';
import { NO_FILTERS, passes } from '../src/filters.ts';
import { aTable } from './support/a-table.ts';

test.each([
  [{}, {}, true],
  [{}, { accessible: true, includingLimited: true }, false],
  [{ wheelchair: 'yes' }, { accessible: true }, true],
  [{ wheelchair: 'limited' }, { accessible: true }, false],
  [{ wheelchair: 'limited' }, { accessible: true, includingLimited: true }, true],
  [{ wheelchair: 'no' }, { accessible: true, includingLimited: true }, false],
  [{ highchair: '2' }, { highChair: true, playCorner: true }, false],
  [{ highchair: '2', kids_area: 'yes' }, { highChair: true, playCorner: true }, true],
])('%j under the filters %j passes: %s', (tags, filters, expected) => {
  expect(passes(aTable(tags), { ...NO_FILTERS, ...filters })).toBe(expected);
});
