import { expect, test } from 'vitest';
import { readSettings } from '../src/settings.ts';

const DATABASE_URL = 'postgres://localhost/tables';

test('only the database must be named, and a blank variable counts as unset', () => {
  expect(readSettings({ DATABASE_URL, PORT: '', RATE_LIMIT: ' ', PHOTON_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    overpassUrls: ['https://overpass-api.de/api/interpreter'],
    photonUrl: undefined,
    rateLimit: 6000,
    trustProxy: [],
  });
});

test('lists and addresses may be typed with spaces and trailing slashes', () => {
  const settings = readSettings({
    DATABASE_URL,
    OVERPASS_URL: 'http://127.0.0.1:1/a/ , http://localhost/b,',
    TRUST_PROXY: '::1, 10.0.0.0/8',
  });
  expect(settings.overpassUrls).toEqual(['http://127.0.0.1:1/a', 'http://localhost/b']);
  expect(settings.trustProxy).toEqual(['::1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', ''],
  ['PORT', '65536'],
  ['RATE_LIMIT', '-1'],
  ['RATE_LIMIT', 'many'],
  ['OVERPASS_URL', ','],
  ['REPLICATION_URL', 'localhost/minute'],
  ['POLL_SECONDS', '0'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%j is refused in one line that names it', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`^${name} (must|is required).*\\.$`),
  );
});

test('a refused database address is not repeated, as it may hold a password', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://me:secret@localhost/tables' })).toThrow(
    /^DATABASE_URL must start with postgres:\/\/\.$/,
  );
});

test.each(['OVERPASS_URL', 'REPLICATION_URL', 'OSM_API_URL', 'PHOTON_URL', 'BASEMAP'])(
  '%s with a password is refused without repeating it',
  (name) => {
    expect(() => readSettings({ DATABASE_URL, [name]: 'https://me:secret@localhost/a' })).toThrow(
      new RegExp(`^${name} must not hold a user name or password\\.$`),
    );
  },
);
