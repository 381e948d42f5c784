import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSaved } from '../../src/features/places/places.ts';
import { HOME, tableDevice } from '../support/open-finding.ts';
import { openSaving } from '../support/open-saving.ts';

const ZOO = { ...HOME, label: 'Zoo' };

test('places are kept across runs, the latest first, with their new names', async () => {
  const device = tableDevice();
  const places = await openSaving(device);
  await places.save(ZOO);
  await places.save({ lat: 1, lon: 2, label: 'Hotel' });
  await places.rename(places.all()[1].id, '  Tier\npark ');
  expect((await openSaving(device)).labels()).toEqual(['Hotel', 'Tier park']);
});

test('a place is saved once, and tables on its spot each for themselves', async () => {
  const places = await openSaving();
  const table = (tableRef) => ({ ...HOME, label: tableRef, tableRef });
  await Promise.all([ZOO, ZOO, table('node/1'), table('way/1'), table('node/1')].map(places.save));
  expect(places.labels().sort()).toEqual(['Zoo', 'node/1', 'way/1']);
  expect(findSaved(places.all(), { ...table('way/1'), lat: 0 })?.label).toBe('way/1');
  expect(findSaved(places.all(), { ...ZOO, label: 'Tierpark' })?.label).toBe('Zoo');
  expect(findSaved(places.all(), table('node/2'))).toBeUndefined();
});

test('a table that is still to be sent is saved by its spot, as its id will change', async () => {
  const places = await openSaving();
  await places.save({ ...ZOO, tableRef: 'node/-1' });
  expect(places.all()).toMatchObject([{ tableRef: null }]);
});

test('a removed place can be put back as it was', async () => {
  const places = await openSaving();
  await places.save(ZOO);
  const [zoo] = places.all();
  await places.remove(zoo.id);
  expect(places.all()).toEqual([]);
  await places.restore(zoo);
  expect(places.all()).toEqual([zoo]);
});

test('a long label is shortened to 60 characters, and an empty one keeps the old', async () => {
  const places = await openSaving();
  await places.save({ ...HOME, label: '😀'.repeat(61) });
  await expect(places.rename(places.all()[0].id, ' \n')).rejects.toThrow('CHECK');
  expect(places.labels()).toEqual([`${'😀'.repeat(59)}…`]);
});

test('any text with a letter in it can be a label', async () => {
  const places = await openSaving();
  await places.save(ZOO);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), async (text) => {
      await places.rename(places.all()[0].id, `${text}a`);
      expect(places.labels()[0]).toMatch(/^.{1,60}$/u);
    }),
  );
});

test('a place that a full disk refuses is not shown as saved', async () => {
  const device = tableDevice();
  const places = await openSaving(device);
  device.databases.user.transaction = () => Promise.reject(new Error('database or disk is full'));
  await expect(places.save(ZOO)).rejects.toThrow('full');
  expect(places.all()).toEqual([]);
});

test('another tab sees a place as soon as it is saved', async () => {
  const device = tableDevice();
  const [one, other] = [await openSaving(device), await openSaving(device)];
  const stop = other.start();
  await one.save(ZOO);
  await expect.poll(other.labels).toEqual(['Zoo']);
  stop();
});
