import { expect, test } from 'vitest';
import { NewerDatabaseError } from '../../src/features/storage/migrate.ts';
import { openStorage } from '../../src/features/storage/storage.ts';
import { tableDevice } from '../support/open-finding.ts';

const FIRST = ['CREATE TABLE notes (text TEXT)'];
const SECOND = ["ALTER TABLE notes ADD COLUMN colour TEXT DEFAULT 'blue'"];
const WRECK_HEADER = 'UPDATE sqlite_dbpage SET data = zeroblob(length(data)) WHERE pgno = 1';

function open(device, user = [FIRST], downloads = user) {
  const migrations = { user: { notes: user }, downloads: { notes: downloads } };
  return openStorage({ ...device, otherTabs: device.newTab() }, migrations);
}

async function deviceWithNotes(steps = [FIRST]) {
  const device = tableDevice();
  const { user, downloads } = await open(device, steps);
  for (const database of [user, downloads]) {
    await database.transaction([["INSERT INTO notes (text) VALUES ('kept')"]]);
  }
  return device;
}

const notesOf = ({ user, downloads }) =>
  Promise.all([user, downloads].map((database) => database.query('SELECT * FROM notes')));

test('two tabs that open after an update migrate once, and keep what was stored', async () => {
  const device = await deviceWithNotes();
  const [storage] = await Promise.all([1, 2].map(() => open(device, [FIRST, SECOND])));
  const kept = [{ text: 'kept', colour: 'blue' }];
  expect(await notesOf(storage)).toEqual([kept, kept]);
});

test('a migration that fails changes nothing', async () => {
  const device = await deviceWithNotes();
  await expect(open(device, [FIRST, SECOND, ['nonsense']])).rejects.toThrow('syntax error');
  expect(await notesOf(await open(device))).toEqual([[{ text: 'kept' }], [{ text: 'kept' }]]);
});

test('downloads that are damaged at opening start again, and the user’s data stays', async () => {
  const device = await deviceWithNotes();
  await device.databases.downloads.query(WRECK_HEADER);
  const storage = await open(device);
  expect(storage.store.getState().rebuilds).toBe(1);
  expect(await notesOf(storage)).toEqual([[{ text: 'kept' }], []]);
});

test('damage that many reads in two tabs meet is rebuilt once, and both tabs hear of it', async () => {
  const device = await deviceWithNotes();
  const tabs = [await open(device), await open(device)];
  tabs.forEach((tab) => tab.start());
  await device.databases.downloads.query(WRECK_HEADER);
  await Promise.all([...tabs, ...tabs].map(notesOf));
  expect(tabs.map((tab) => tab.store.getState().rebuilds)).toEqual([1, 1]);
});

test('what a newer version stored for the user is refused and kept; its downloads start again', async () => {
  const device = await deviceWithNotes([FIRST, SECOND]);
  await expect(open(device, [FIRST])).rejects.toThrow(NewerDatabaseError);
  const storage = await open(device, [FIRST, SECOND], [FIRST]);
  expect(await notesOf(storage)).toEqual([[{ text: 'kept', colour: 'blue' }], []]);
});
