import { readdirSync } from 'node:fs';
import { createThrowawayDatabase } from '@changing-table/dev/postgres';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/database/open-database.ts';
import { keptLog } from './support/kept-log.ts';

test('servers that start at once apply each migration once between them', async () => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);
  const { log, lines } = keptLog();

  const pools = await Promise.all([1, 2, 3, 4].map(() => openDatabase(url, log)));
  await Promise.all(pools.map((pool) => pool.end()));

  const files = readdirSync(new URL('../migrations', import.meta.url));
  const applied = lines.flatMap(({ migration }) => migration ?? []);
  expect(applied).toEqual(files.map((file) => file.replace('.sql', '')));
});

test('a database that does not exist is named in one line', async () => {
  const { url, drop } = await createThrowawayDatabase();
  await drop();
  await expect(openDatabase(url, keptLog().log)).rejects.toThrow(
    /^Cannot use the database at DATABASE_URL: .*changing_table_test_.*$/,
  );
});
