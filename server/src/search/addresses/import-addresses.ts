import type { OsmType } from '@changing-table/core/osm';
import type { Pool, PoolClient } from 'pg';
import { selectInBatches } from '../../database/select-in-batches.ts';
import { inTransaction } from '../../database/transaction.ts';
import { insertSites, SITE_WEIGHT, type Site } from '../sites/site.ts';
import type { Extract } from './extract.ts';
import { gather } from './gather.ts';

/** Adds an extract's streets and house numbers to search, all at once or not at all. */
export function importAddresses(
  pool: Pool,
  extract: Extract,
  onStep?: (step: OsmType | 'storing') => void,
): Promise<{ streets: number; addresses: number }> {
  return inTransaction(pool, 'READ COMMITTED', async (client) => {
    await client.query(`SELECT pg_advisory_xact_lock('sites'::regclass::bigint)`);
    await gather(client, extract, onStep);

    onStep?.('storing');
    await client.query(DELETE_REPLACED, [extract.name]);
    const streets = await store(client, STREETS, extract.name);
    const addresses = await store(client, ADDRESSES, extract.name);
    if (streets === 0) throw new Error(`${extract.name} holds no streets or house numbers.`);
    await client.query('ANALYZE (SKIP_LOCKED) sites');
    return { streets, addresses };
  });
}

type Gathered = Omit<Site, 'name' | 'imported' | 'source'>;

async function store(client: PoolClient, select: string, source: string): Promise<number> {
  let count = 0;
  for await (const rows of selectInBatches<Gathered>(client, select)) {
    await insertSites(
      client,
      rows.map((row) => ({ ...row, name: null, imported: true, source })),
    );
    count += rows.length;
  }
  return count;
}

/** Squares of about 2 km. */
const CELL = 'floor(lat * 50), floor(lon * 50)';

// Only where the new file has something: two regions' files may well share a name.
const DELETE_REPLACED = `
  DELETE FROM sites WHERE imported AND source = $1 AND (${CELL}) IN (SELECT ${CELL} FROM points)`;

// One for each name in a cell, at its middle node, as the middle of a bend is off the street.
// The busier the cell, the likelier that its street is the one meant.
const STREETS = `
  SELECT 'street' AS kind, street, null AS number, mode() WITHIN GROUP (ORDER BY city) AS city,
    (array_agg(lat ORDER BY lat, lon))[count(*) / 2 + 1] AS lat,
    (array_agg(lon ORDER BY lat, lon))[count(*) / 2 + 1] AS lon,
    ${SITE_WEIGHT} + log(1 + sum(count(*)) OVER (PARTITION BY ${CELL})::float8) / 5 AS weight
  FROM points GROUP BY street, ${CELL}`;

// A building and the shops in it repeat one address.
const ADDRESSES = `
  SELECT 'address' AS kind, street, number, max(city) AS city, avg(lat) AS lat, avg(lon) AS lon,
    ${SITE_WEIGHT} + log(max(neighbours)::float8) / 5 AS weight
  FROM (
    SELECT *, count(*) OVER (PARTITION BY ${CELL}) AS neighbours
    FROM (
      SELECT street, number, city, (min(lat) + max(lat)) / 2 AS lat, (min(lon) + max(lon)) / 2 AS lon
      FROM points WHERE number IS NOT NULL GROUP BY owner, street, number, city
    ) AS centres
  ) AS objects
  GROUP BY street, number, floor(lat * 500), floor(lon * 500)`;
