import { openDatabase } from '@changing-table/server/database/open-database';
import { createLog } from '@changing-table/server/log';
import { importAddresses } from '@changing-table/server/search/addresses/import-addresses';
import { pbfExtract } from '@changing-table/server/search/addresses/pbf';
import type { Sample } from './sample/sample.ts';

export async function importSampleAddresses(databaseUrl: string, addresses: Sample['addresses']) {
  const extract =
    typeof addresses === 'string'
      ? pbfExtract(addresses)
      : { name: 'sample', read: () => [addresses] };
  const pool = await openDatabase(databaseUrl, createLog('silent'));
  await importAddresses(pool, extract).finally(() => pool.end());
}
