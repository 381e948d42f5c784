import { generateTables } from '@changing-table/dev/sample/generate-tables';
import { tablesIn } from '@changing-table/dev/sample/tables-in';
import { expect, test } from 'vitest';
import { memoryDatabase } from '../support/memory-database.ts';
import { openWithWorld, tableDevice } from '../support/open-finding.ts';

// Memory hides what a disk does not: scattered writes take a browser minutes.
test('storing the world writes little more than the file that it makes', async () => {
  const file = memoryDatabase();
  let pages: { data: Uint8Array }[] = [];
  let written = 0;
  async function transaction(statements) {
    await file.transaction(statements);
    const before = pages;
    pages = await file.query('SELECT data FROM sqlite_dbpage');
    written += pages.filter(
      ({ data }, at) => !before[at] || Buffer.compare(data, before[at].data),
    ).length;
  }

  const idsAtRandom = tablesIn(generateTables(16_000, 5)).map((table, index) => ({
    ...table,
    osmId: ((index + 1) * 7919) % 16_001,
  }));
  await openWithWorld(idsAtRandom, tableDevice({ ...file, transaction }));
  expect(written / pages.length).toBeLessThan(1.5);
});
