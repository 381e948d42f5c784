import { act, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { east, HOME } from '../../../e2e/support/places.ts';
import { device, system } from './support/device.ts';
import { ExpoTaskManager } from './support/native/location.ts';
import { setAppState } from './support/native/system.ts';
import { openTab, press, quit, start, walkTo } from './support/phone.tsx';
import { PLACES, storedSnapshot, untilStored } from './support/snapshot.ts';

const SWITCH = /^Refresh in the background/;
const [ENTER, EXIT] = [1, 2];

const fences = () => [...device.fences.values()];
const around = ({ lat, lon }) => [{ latitude: lat, longitude: lon, radius: 300 }];

async function openSettings() {
  await start(PLACES);
  await untilStored({ name: 'Café Linde' });
  await openTab('Mine');
  await press('Settings');
}

async function optIn() {
  await openSettings();
  await press(SWITCH, 'switch');
  await waitFor(() => expect(fences()).toMatchObject(around(HOME)));
}

async function crossFence(eventType) {
  const [[taskName, region]] = device.fences;
  const finished = once(system, 'task finished');
  ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, {
    data: { eventType, region },
    executionInfo: { taskName },
  });
  await finished;
}

test('background refresh is off until the user turns it on, and stays off if refused', async () => {
  await openSettings();
  expect(device.permissions.background).toBe('undetermined');

  device.userAllows = false;
  await press(SWITCH, 'switch');
  await screen.findByText('Background refresh is still off');
  expect(screen.getByRole('switch', { name: SWITCH })).not.toBeChecked();
  expect(fences()).toEqual([]);
});

test('leaving the fence rewrites the snapshot and moves the fence, with no request', async () => {
  await optIn();
  await quit();
  Object.assign(device, { position: east(1900), requests: [] });

  await crossFence(ENTER);
  expect(storedSnapshot().name).toBe('Café Linde');

  await crossFence(EXIT);
  expect(storedSnapshot()).toMatchObject({ name: 'Bahnhof', distanceM: 100 });
  expect(fences()).toMatchObject(around(east(1900)));
  expect(device.requests).toEqual([]);
});

test('the fence follows the user while the app is open, and goes when they turn it off', async () => {
  await optIn();
  await walkTo(east(500));
  await waitFor(() => expect(fences()).toMatchObject(around(east(500))));

  await press(SWITCH, 'switch');
  await waitFor(() => expect(fences()).toEqual([]));
});

test('losing the permission removes the fence and turns the switch off', async () => {
  await optIn();
  await act(() => setAppState('background'));
  device.permissions.background = 'denied';
  await act(() => setAppState('active'));
  await screen.findByRole('switch', { name: SWITCH, checked: false });
  expect(fences()).toEqual([]);
});

test('a task that finds the permission gone removes the fence and locates nobody', async () => {
  await optIn();
  await quit();
  device.permissions.background = 'denied';
  device.position = east(1900);
  await crossFence(EXIT);
  expect(fences()).toEqual([]);
  expect(storedSnapshot().name).toBe('Café Linde');
});
