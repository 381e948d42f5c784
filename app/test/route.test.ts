import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { navLinks } from '../src/features/route/nav-apps.ts';
import { createRoute } from '../src/features/route/route.ts';

const to = { lat: 1e-7, lon: -0.1275, name: 'Tom & "Söhne" #1' };

function phoneWith(platform, schemes, navApp = null) {
  const opened = [];
  const canOpen = async (url) => schemes.includes(url.split(':')[0]);
  const links = { canOpen, open: async (url) => void opened.push(url) };
  return {
    opened,
    route: createRoute({ platform, links }, { store: createStore(() => ({ navApp })) }),
  };
}

test.each([
  ['ios', ['Apple Maps', 'Google Maps', 'Waze', 'Organic Maps']],
  ['android', ['Google Maps', 'Waze', 'Organic Maps', 'OsmAnd']],
])('%s knows four apps and the website', (platform, apps) => {
  expect(navLinks(platform, to).map(({ name }) => name)).toEqual([...apps, 'openstreetmap.org']);
});

test.each(['ios', 'android', 'web'])(
  'links on %s have plain decimals and an escaped name',
  (platform) => {
    for (const { url } of navLinks(platform, to)) {
      expect(url).toMatch(/0\.000000\D.*-0\.127500/);
      expect(url).not.toMatch(/[ "#]/);
    }
  },
);

test('the picker offers only installed apps, and the website', async () => {
  const { route } = phoneWith('ios', ['waze']);
  expect((await route.choices(to)).map(({ id }) => id)).toEqual(['waze', 'web']);
});

test('a remembered app opens at once, unless it was deleted', async () => {
  const kept = phoneWith('ios', ['maps'], 'apple');
  expect(await kept.route.openRemembered(to)).toBe(true);
  expect(kept.opened).toEqual(['maps://?daddr=0.000000,-0.127500&dirflg=w']);

  const deleted = phoneWith('ios', [], 'apple');
  expect(await deleted.route.openRemembered(to)).toBe(false);
  expect(deleted.opened).toEqual([]);
});
