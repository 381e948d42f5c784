import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { east, north, table } from '../../../e2e/support/places.ts';
import { i18n } from '../../src/features/language/i18n.ts';
import { LANGUAGES } from '../../src/features/language/languages.ts';
import { device } from './support/device.ts';
import { markerImages, pressPin, showMap } from './support/map.ts';
import { setAppState } from './support/native/system.ts';
import { launch, openTab, press, quit, setOnline, start, walkTo } from './support/phone.tsx';

/** Above 2³¹, as the ids of new places are. */
const LARGE_ID = 12_345_678_901;

const PLACES = [
  table(1, north(100), 'female_toilet', { name: 'Kaufhaus' }),
  table(LARGE_ID, { lat: 52.5227, lon: 13.405 }, 'unisex_toilet', {
    name: 'Café Linde',
    opening_hours: '24/7',
  }),
  table(3, east(1200), 'male_toilet', { name: 'Bahnhof' }),
  table(4, east(150), null),
];

test('the map shows a pin image for each table, and the view recolours them', async () => {
  await start(PLACES);
  await showMap();
  await waitFor(() =>
    expect(markerImages()).toEqual(['green_light', 'grey_light', 'red_light', 'user_light']),
  );

  await press('Mum', 'radio');
  expect(markerImages()).toEqual(['green_light', 'green_light', 'grey_light', 'user_light']);

  await pressPin('grey_light');
  await screen.findByRole('heading', { name: 'Public toilets' });
});

test('Nearest leads with the closest reachable table, and follows the user', async () => {
  await start(PLACES);
  await openTab('Nearest');
  await screen.findByText('300 m');
  await screen.findByText('1.2 km');

  await walkTo(north(260));
  await screen.findByText('40 m');
});

test('a closed table does not lead, on what Hermes has of Intl', async () => {
  const closed = { name: 'Museum', opening_hours: 'Mo-Su off; PH off' };
  await start([...PLACES, table(5, north(20), 'unisex_toilet', closed)]);
  await screen.findByText(/^Café Linde · 300 m/);
});

test('the next start finds the nearest table with no connection', async () => {
  await start(PLACES);
  await screen.findByText(/^Café Linde · 300 m/);
  await quit();

  await setOnline(false);
  device.position = east(1100);
  await launch();
  await screen.findByText(/^Bahnhof · 100 m/);
});

test('Route offers the installed apps, hands over the destination alone, and remembers', async () => {
  device.installedSchemes = ['comgooglemaps', 'google.navigation', 'om'];
  await start(PLACES);
  await press('Route');
  await screen.findByRole('button', { name: 'Organic Maps' });
  expect(screen.queryByText('Waze')).toBeNull();
  await press('Google Maps');
  await waitFor(() => expect(screen.queryByText('Route with')).toBeNull());
  await press('Route');

  const link = Platform.select({
    ios: 'comgooglemaps://?daddr=52.522700,13.405000&directionsmode=walking',
    android: 'google.navigation:q=52.522700,13.405000&mode=w',
  });
  await waitFor(() => expect(device.opened).toEqual([link, link]));
});

test('once location was refused, the button opens the settings, and coming back finds the user', async () => {
  device.permissions.foreground = 'undetermined';
  device.userAllows = false;
  await start(PLACES);
  await press('Enable location');
  await waitFor(() => expect(device.opened).toEqual(['settings']));

  await act(() => setAppState('background'));
  device.permissions.foreground = 'granted';
  await act(() => setAppState('active'));
  await screen.findByText(/^Café Linde · 300 m/);
});

test('with location switched off on the phone, the map says so', async () => {
  device.locationOn = false;
  await start(PLACES);
  await screen.findByText(/^Your position could not be found/);
});

test('the position is not watched while the app is in the background', async () => {
  await start(PLACES);
  await waitFor(() => expect(device.watches.size).toBe(1));
  await act(() => setAppState('background'));
  await waitFor(() => expect(device.watches.size).toBe(0));
});

test('requests name the app, and carry no cookie, language or position', async () => {
  await start(PLACES);
  await screen.findByText(/^Café Linde · 300 m/);
  expect(device.requests).not.toEqual([]);
  for (const { url, headers, credentials } of device.requests) {
    expect(url).not.toMatch(/52\.|13\./);
    expect(headers).toEqual({ 'User-Agent': 'ChangingTableMap/1.2.3', 'Accept-Language': '*' });
    expect(credentials).toBe('omit');
  }
});

test('every language has its plural rules, which Hermes lacks', () => {
  const languages = Object.keys(LANGUAGES);
  expect(Intl.PluralRules.supportedLocalesOf(languages)).toEqual(languages);

  i18n.loadAndActivate({ locale: 'pl', locales: ['pl-PL'], messages: {} });
  const form = (count) => i18n._('{count, plural, one {a} few {b} many {c} other {d}}', { count });
  expect([1, 2, 5, 22].map(form)).toEqual(['a', 'b', 'c', 'b']);
});
