import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { securityPolicy } from '../scripts/web/security-policy.mts';
import { readConfig, readTilesUrl } from '../src/platform/config.ts';

const set = (name, value) => vi.stubEnv(`EXPO_PUBLIC_${name}`, value);
const allowedCalls = () => /connect-src ([^;]*)/.exec(securityPolicy())![1].split(' ');

beforeEach(() => {
  for (const name of ['SERVER_URL', 'OSM_API_URL', 'OSM_WEB_URL', 'OSM_CLIENT_ID', 'TILES_URL']) {
    set(name, '');
  }
});
afterEach(() => vi.unstubAllEnvs());

test('with no settings, the web app may call its own origin, OpenStreetMap and OpenFreeMap', () => {
  expect(readConfig('https://map.example')).toMatchObject({
    serverUrl: 'https://map.example',
    osmClientId: null,
  });
  expect(allowedCalls()).toEqual([
    "'self'",
    'https://api.openstreetmap.org',
    'https://www.openstreetmap.org',
    'https://tiles.openfreemap.org',
  ]);
});

test('an address may have spaces and a last slash, and a path for tiles means our server', () => {
  set('SERVER_URL', ' https://api.example/map/ ');
  set('TILES_URL', '/tiles/{z}/{x}/{y}.pbf');

  expect(readTilesUrl(readConfig())).toBe('https://api.example/map/tiles/{z}/{x}/{y}.pbf');
  expect(allowedCalls()).toContain('https://api.example');
  expect(allowedCalls()).not.toContain('https://tiles.openfreemap.org');
});

test('a missing or mistyped address is named', () => {
  expect(() => readConfig()).toThrow('EXPO_PUBLIC_SERVER_URL must be an address');
  set('OSM_API_URL', 'api.example');
  expect(securityPolicy).toThrow(/EXPO_PUBLIC_OSM_API_URL must be .* not "api.example"/);
});

test('any address is either refused by name or adds one origin to the policy', () => {
  const unit = fc.constantFrom(...'ab1.:/-[]@?#;"\'*{} '.split(''));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      set('SERVER_URL', `https://a${text}`);
      let calls;
      try {
        calls = allowedCalls();
      } catch (error) {
        expect(String(error)).toContain('EXPO_PUBLIC_SERVER_URL must be');
        return;
      }
      expect(calls).toHaveLength(5);
      expect(calls[1]).toMatch(/^https:\/\/[\w.:-]+$/);
    }),
    { numRuns: 2000 },
  );
});
