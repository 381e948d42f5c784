import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathOfState, stateOfPath } from '../src/screens/navigator/paths.ts';

const opens = (link) => {
  const state = stateOfPath(link);
  return state && pathOfState(state);
};

test.each([
  ['', '/'],
  ['/find', '/find'],
  ['nearest/', '/nearest'],
  ['/Table/Way/12345678901?utm_source=chat#top', '/table/way/12345678901'],
  ['/table/relation/7).', '/table/relation/7'],
  ['/table/node/1e3', undefined],
  ['/table/node/99999999999999999999', undefined],
  ['/table/area/1', undefined],
  ['/signed-in?code=secret', undefined],
])('the link "%s" opens %s', (link, path) => {
  expect(opens(link)).toBe(path);
});

test('any link opens one of our screens or none', () => {
  const part = fc.oneof(fc.constantFrom('table', 'node', 'mine', '7', '..', '%'), fc.string());
  fc.assert(
    fc.property(fc.array(part, { maxLength: 4 }), (parts) => {
      expect(opens(parts.join('/')) ?? '/').toMatch(/^\/(nearest|find|mine|table\/\w+\/-?\d+)?$/);
    }),
    { numRuns: 2000 },
  );
});

test('a link of over 2,000 characters opens nothing', () => {
  expect(opens(`/mine?${'x'.repeat(2000)}`)).toBeUndefined();
});
