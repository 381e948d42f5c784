import { openDatabase } from '@changing-table/server/database/open-database';
import { createLog } from '@changing-table/server/log';
import type { Extract, MapObject } from '@changing-table/server/search/addresses/extract';
import { importAddresses } from '@changing-table/server/search/addresses/import-addresses';
import { pbfExtract } from '@changing-table/server/search/addresses/pbf';
import type { Sample } from './sample/sample.ts';

export async function importSampleAddresses(databaseUrl: string, addresses: Sample['addresses']) {
  const pool = await openDatabase(databaseUrl, createLog('silent'));
  await importAddresses(pool, extractOf(addresses)).finally(() => pool.end());
}

function extractOf(addresses: Sample['addresses']): Extract {
  if (typeof addresses === 'string') return pbfExtract(addresses);
  const nodes = addresses.map(({ street, number, city, lat, lon }, id): MapObject => {
    const tags = { 'addr:street': street, 'addr:housenumber': number, 'addr:city': city };
    return { type: 'node', id, lat, lon, tags };
  });
  return { name: 'sample', read: () => [nodes] };
}
