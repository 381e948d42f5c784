import { expect, onTestFinished, test } from 'vitest';
import { qualityOf } from '../src/features/location/fix-quality.ts';
import { createLocation, isLocating } from '../src/features/location/location.ts';
import { HOME, tableDevice } from './support/open-finding.ts';

const HOUR = 3_600_000;

function startLocating(faults, takenAt = Date.now()) {
  const locator = {
    permission: async () => 'granted',
    watch(onFix) {
      onFix({ ...HOME, accuracyM: 10, takenAt });
      return () => {};
    },
    ...faults,
  };
  const location = createLocation({ location: locator, lifecycle: tableDevice().lifecycle });
  onTestFinished(location.start());
  return { locator, enable: () => location.enable(), state: () => location.store.getState() };
}

test('a permission question that fails ends the wait, and can be asked again', async () => {
  const { locator, enable, state } = startLocating({
    permission: async () => 'unasked',
    request: () => Promise.reject(new Error('Another permissions request is in progress.')),
  });
  await expect.poll(() => isLocating(state())).toBe(false);
  expect(await enable()).toBe(false);

  locator.request = async () => 'granted';
  expect([await enable(), state().fix]).toMatchObject([true, HOME]);
});

test("a fix whose time is ahead of the device's clock still turns stale", async () => {
  const { state } = startLocating({}, Date.now() + 24 * HOUR);
  await expect.poll(() => state().fix).not.toBeNull();
  expect(qualityOf(state().fix!, Date.now() + HOUR)).toBe('stale');
});
