import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { HOME } from '../support/open-finding.ts';
import { aCity, aStreet, openTravelling, streetSource } from '../support/open-travelling.ts';
import { noConnection } from '../support/table-source.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

const passHours = (hours: number) => vi.setSystemTime(Date.now() + hours * 3_600_000);

async function openWithCity() {
  const source = streetSource([aStreet('Old Street', HOME)]);
  const app = await openTravelling(source);
  await app.cities.download(aCity('Berlin'));
  source.requests.length = 0;
  return { ...app, source };
}

test('opening the app on Wi-Fi a day later brings the new streets', async () => {
  const app = await openWithCity();
  onTestFinished(app.cities.start());
  app.device.setInFront(false);
  Object.assign(app.source, { edition: 'second', lines: [aStreet('New Street', HOME)] });
  passHours(25);

  app.device.setInFront(true);
  await expect.poll(app.streets, { timeout: 30_000 }).toEqual(['New Street']);
});

test('nothing is asked within a day, on mobile data or in the background', async () => {
  const app = await openWithCity();
  passHours(23);
  await app.cities.refreshDue();

  passHours(2);
  app.connection.onWifi = false;
  await app.cities.refreshDue();

  app.connection.onWifi = true;
  app.device.setInFront(false);
  await app.cities.refreshDue();
  expect(app.source.requests).toEqual([]);
});

test('unchanged streets cost one small request, which holds only the box of the city', async () => {
  const app = await openWithCity();
  passHours(25);
  await Promise.all([app.cities.refreshDue(), app.cities.refreshDue()]);
  expect(app.source.requests).toEqual([`/streets?bbox=${app.list()[0]!.bbox.join()}`]);
  expect(app.list()[0]!.copy!.downloadedAt).toBe(Date.now());
});

test('a failed refresh waits for the next day too, across a restart', async () => {
  const app = await openWithCity();
  app.source.fault = noConnection;
  passHours(25);
  await app.cities.refreshDue();
  await (await openTravelling(app.source, app.device)).cities.refreshDue();
  expect(app.source.requests).toHaveLength(1);
});

test('a city saved while the clock was a year ahead is still refreshed', async () => {
  const app = await openWithCity();
  passHours(-365 * 24);
  await app.cities.refreshDue();
  expect(app.source.requests).toHaveLength(1);
});
