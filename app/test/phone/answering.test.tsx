import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOME, north, table } from '../../../e2e/support/places.ts';
import { device } from './support/device.ts';
import { markerImages, nativeMap, pressPin, showMap } from './support/map.ts';
import { launch, press, quit, setOnline, start } from './support/phone.tsx';

const ID = 12_345_678_901;
const GREY = table(ID, north(80), null, { name: 'Café Linde' });

async function consent(address) {
  const reply = await outside.fetch(
    address.replace('https://osm.test', device.hosts['https://osm.test']),
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: 'user=parent&decision=allow',
      redirect: 'manual',
    },
  );
  return reply.headers.get('location');
}

async function beginSignIn() {
  await showMap();
  await pressPin('grey_light');
  await press('Answer room');
  await press('Continue to OpenStreetMap');
}

async function answerMens() {
  await press("Men's restroom", 'radio');
  await press('Submit');
}

async function roomOn(osm) {
  const reply = await outside.fetch(`${osm.url}/api/0.6/node/${ID}.json`);
  return (await reply.json()).elements[0].tags['changing_table:location'];
}

beforeEach(() => {
  device.browse = consent;
});

test('after sign-in an answer reaches OpenStreetMap, and the token is only in the keychain', async () => {
  const { osm } = await start([GREY]);
  await beginSignIn();
  await answerMens();
  await waitFor(() => expect(markerImages()[0]).toMatch(/^green/));
  await waitFor(async () => expect(await roomOn(osm)).toBe('male_toilet'));

  const [entry, ...others] = device.keychain.values();
  expect(others).toEqual([]);
  expect(entry.accessible).toMatch(/ThisDeviceOnly$/);
  const { token } = JSON.parse(entry.password);
  for (const file of device.databases.values()) {
    expect(Buffer.from(outside.sqlite.capi.sqlite3_js_db_export(file)).includes(token)).toBe(false);
  }
  const toOurServer = device.requests.filter(({ url }) => url.startsWith('https://tables.test'));
  expect(JSON.stringify(toOurServer)).not.toContain(token);
});

test('an answer given offline outlives the app, and is sent on reconnecting', async () => {
  const { osm } = await start([GREY]);
  await beginSignIn();
  await screen.findByText('Which room is the changing table in?');
  await setOnline(false);
  await answerMens();
  await screen.findByText('Thank you. Your answer is saved.');
  await quit();

  await launch('changingtable://mine');
  await screen.findByText('Queued');
  await setOnline(true);
  await screen.findByText('Sent');
  expect(await roomOn(osm)).toBe('male_toilet');
});

test('a sign-in during which the app was killed ends at the question', async () => {
  let reply;
  device.browse = async (address) => {
    reply = await consent(address);
    return new Promise((resolve) => afterwards.push(resolve));
  };
  const afterwards = [];
  await start([GREY]);
  await beginSignIn();
  await waitFor(() => expect(reply).toMatch(/^changingtable:\/\/oauth\?code=/));
  await quit();

  await launch(reply);
  await screen.findByText('Which room is the changing table in?');
  await quit();
  afterwards.forEach((close) => close(null));
});

test('a user who leaves the sign-in page can try again', async () => {
  device.browse = async () => null;
  await start([GREY]);
  await beginSignIn();
  await screen.findByText('Continue to OpenStreetMap');
  expect(device.keychain.size).toBe(0);

  device.browse = consent;
  await press('Continue to OpenStreetMap');
  await screen.findByText('Which room is the changing table in?');
});

test('a long press on the map begins to add a table there', async () => {
  await start([GREY]);
  await showMap();
  const coordinate = { latitude: north(30).lat, longitude: HOME.lon };
  await fireEvent(nativeMap(), 'longPress', { nativeEvent: { coordinate } });
  await press('Continue to OpenStreetMap');
  await screen.findByText('The marker is 30 m north of you.');
});
