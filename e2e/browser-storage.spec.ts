import { expect, test } from './support/fixtures.ts';
import { HOME, table } from './support/places.ts';
import { openStoragePage } from './support/storage-page.ts';

declare const database: any;
declare const secrets: any;

const query = (page, sql) => page.evaluate((text) => database.query(text), sql);

test.beforeEach(({ start }) => start([table(1, HOME, null)]));

test('two tabs that write at once keep every row, also after reloading', async ({ context }) => {
  const tabs = [await openStoragePage(context), await openStoragePage(context)];
  await Promise.all(
    tabs.map((tab, who) =>
      tab.evaluate(async (who) => {
        await database.query('CREATE TABLE IF NOT EXISTS rows (who, n)');
        for (let n = 0; n < 100; n++) {
          await database.transaction([['INSERT INTO rows VALUES (?, ?)', [who, n]]]);
        }
      }, who),
    ),
  );

  for (const tab of tabs) {
    await tab.reload();
    expect(await query(tab, 'SELECT count(DISTINCT n) AS kept FROM rows GROUP BY who')).toEqual([
      { kept: 100 },
      { kept: 100 },
    ]);
  }
});

test('a tab closed in the middle of a write leaves the file whole for the other', async ({
  context,
}) => {
  const [closing, staying] = [await openStoragePage(context), await openStoragePage(context)];
  await query(staying, "CREATE TABLE rows AS SELECT 'before' AS text");

  await closing.evaluate(async () => {
    const count = 'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n)';
    await database.query('SELECT 1');
    void database.transaction([
      ["UPDATE rows SET text = 'half-written'"],
      [`${count} INSERT INTO rows SELECT zeroblob(10000) FROM n LIMIT 3000`],
      [`${count} SELECT count(*) FROM n`],
    ]);
  });
  // More than SQLite caches, so the half-written pages are in the file itself.
  await expect
    .poll(() => staying.evaluate(async () => (await navigator.storage.estimate()).usage))
    .toBeGreaterThan(5_000_000);
  await closing.close();

  expect(await query(staying, 'SELECT * FROM rows')).toEqual([{ text: 'before' }]);
});

test("a failed transaction changes nothing, and gives SQLite's reason", async ({ context }) => {
  const page = await openStoragePage(context);
  await query(page, 'CREATE TABLE rows (id PRIMARY KEY)');

  const twice = page.evaluate(() => {
    const insert = ['INSERT INTO rows VALUES (?)', [12_345_678_901]];
    return database.transaction([insert, insert]);
  });

  await expect(twice).rejects.toThrow('UNIQUE constraint failed');
  expect(await query(page, 'SELECT * FROM rows')).toEqual([]);
});

test('a full disk is named as such, and keeps what was stored', async ({ context, baseURL }) => {
  const page = await openStoragePage(context);
  await query(page, "CREATE TABLE rows AS SELECT 'before' AS text");
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 3_000_000 });

  const tooMuch = page.evaluate(() =>
    database.transaction([['DELETE FROM rows'], ['INSERT INTO rows VALUES (zeroblob(9000000))']]),
  );

  await expect(tooMuch).rejects.toThrow('database or disk is full');
  expect(await query(page, 'SELECT * FROM rows')).toEqual([{ text: 'before' }]);
});

test('a damaged file can be erased and used again', async ({ context }) => {
  const page = await openStoragePage(context);
  await query(page, 'CREATE TABLE rows (id)');
  await page.evaluate(() =>
    database.transaction([['PRAGMA writable_schema = ON'], ["UPDATE sqlite_schema SET sql = '?'"]]),
  );
  await page.reload();
  await expect(query(page, 'SELECT * FROM rows')).rejects.toThrow('malformed');

  await page.evaluate(() => database.erase());

  await query(page, 'CREATE VIRTUAL TABLE rows USING rtree (id, south, north)');
  expect(await query(page, 'SELECT * FROM rows')).toEqual([]);
});

test('a query fails, and does not hang, when SQLite cannot be loaded', async ({ context }) => {
  await context.route('**/database-worker.js', (route) => route.abort());
  const page = await openStoragePage(context);

  await expect(query(page, 'SELECT 1')).rejects.toThrow('SQLite could not be loaded');
});

test('a secret survives a reload, sealed under a key that no script can read', async ({
  context,
}) => {
  const page = await openStoragePage(context);
  await page.evaluate(() => secrets.set('token', 'the-token'));
  await page.reload();

  const stored = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await resultOf(indexedDB.open('secrets'))).transaction('sealed');
    const [{ key, data }] = await resultOf(store.objectStore('sealed').getAll());
    const exported = await crypto.subtle.exportKey('raw', key).catch(() => 'refused');
    return { exported, text: new TextDecoder().decode(data) };
  });

  expect(stored).toEqual({ exported: 'refused', text: expect.not.stringContaining('the-token') });
  expect(await page.evaluate(() => secrets.get('token'))).toBe('the-token');
  await page.evaluate(() => secrets.remove('token'));
  expect(await page.evaluate(() => secrets.get('token'))).toBeNull();
});
