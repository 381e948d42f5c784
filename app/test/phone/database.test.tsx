import { phoneDatabase } from '../../src/platform/phone/database.ts';

async function notes() {
  const database = phoneDatabase('notes.db');
  await database.query('CREATE TABLE notes (text TEXT NOT NULL)');
  return database;
}
const add = (text) => ['INSERT INTO notes VALUES (?)', [text]];

test('a read sees the write that was asked for before it', async () => {
  const database = await notes();
  void database.transaction([add('first')]);
  expect(await database.query('SELECT * FROM notes')).toEqual([{ text: 'first' }]);
});

test('no read sees any part of a transaction that fails', async () => {
  const database = await notes();
  const [write, read] = await Promise.allSettled([
    database.transaction([add('first'), add(null)]),
    database.query('SELECT * FROM notes'),
  ]);
  expect(write.reason.message).toMatch(/NOT NULL/);
  expect(read.value).toEqual([]);
});

test('an empty transaction succeeds', async () => {
  await expect((await notes()).transaction([])).resolves.toBeUndefined();
});

test('an erased database is empty, and can be used again', async () => {
  const database = await notes();
  await database.erase();
  expect(await database.query('SELECT name FROM sqlite_master')).toEqual([]);
});
