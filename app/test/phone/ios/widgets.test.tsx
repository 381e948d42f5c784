import { act, screen } from '@testing-library/react-native';
import { setClockAhead } from '../support/clock.ts';
import { APP_ID, device, system } from '../support/device.ts';
import { setAppState } from '../support/native/system.ts';
import { launch, quit, start } from '../support/phone.tsx';
import { PLACES, storedSnapshot, untilStored } from '../support/snapshot.ts';

const DETAIL = ['heading', { name: 'Café Linde' }];

/** As OpenNearestIntent.swift does. */
const tapControl = (at) => device.appGroups.set(`group.${APP_ID} controlTappedAt`, String(at));

beforeEach(async () => {
  await start(PLACES);
  await untilStored({ name: 'Café Linde', distanceM: 300, colour: 'green' });
});

test('check 11: the widget gets the name and distance, and its link opens the detail from cold', async () => {
  await quit();
  const { frames, link } = JSON.parse(device.reloaded.widget);
  expect(frames[0]).toMatchObject({ title: 'Café Linde', distance: '300 m', mark: 'tick' });
  expect(device.reloaded.control).toBe(device.reloaded.widget);

  await launch(link);
  await screen.findByRole(...DETAIL);
});

test("the widget's link opens the detail in an app that is running", async () => {
  await act(() => system.emit('link', storedSnapshot().link));
  await screen.findByRole(...DETAIL);
});

test('a tap on the control opens the detail from cold, and only once', async () => {
  await quit();
  tapControl(Date.now());
  await launch();
  await screen.findByRole(...DETAIL);

  await quit();
  await launch();
  await screen.findByText(/^Café Linde · 300 m/);
  expect(screen.queryByRole(...DETAIL)).toBeNull();
});

test('a tap on the control opens the detail in an app that is running', async () => {
  await act(() => setAppState('inactive'));
  await act(() => {
    setAppState('active');
    tapControl(Date.now());
  });
  await screen.findByRole(...DETAIL);
});

test('an old tap on the control is forgotten', async () => {
  await quit();
  tapControl(Date.now() - 3 * 60_000);
  await launch();
  await screen.findByText(/^Café Linde · 300 m/);
  expect(screen.queryByRole(...DETAIL)).toBeNull();
});

test('the control and Siri open Nearest in place of a table that is out of date', async () => {
  await quit();
  setClockAhead(15 * 60_000);
  device.locationOn = false;
  tapControl(Date.now());
  await launch();
  await screen.findByRole('heading', { name: 'Nearest' });
});
