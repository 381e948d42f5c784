import { refOf } from '@changing-table/core/osm';
import { readTable, TAG_RULES_VERSION } from '@changing-table/core/tags/read-table';
import type { Pool } from 'pg';
import { readMirror, type MirrorRow } from '../../mirror/read-mirror.ts';
import { inTransaction } from '../../database/transaction.ts';
import { addressOf, storable } from './address.ts';
import { insertSites, SITE_WEIGHT, type Site } from './site.ts';

/** Brings the tables' names and addresses up to the mirror, unless another process is doing so. */
export function indexTables(pool: Pool, signal?: AbortSignal): Promise<void> {
  return inTransaction(pool, 'READ COMMITTED', async (client) => {
    if ((await client.query(TRY_LOCK)).rowCount === 0) return;
    const { rows } = await client.query<{ epoch: string; revision: number }>(
      'SELECT epoch, revision FROM tables_indexed WHERE tag_rules = $1',
      [TAG_RULES_VERSION],
    );
    const since = rows[0] ?? null;

    await readMirror(pool, since, async ({ epoch, revision, whole, batches }) => {
      if (!whole && revision === since?.revision) return;
      if (whole) await client.query('DELETE FROM sites WHERE NOT imported');
      for await (const changed of batches) {
        signal?.throwIfAborted();
        if (!whole) await client.query(DELETE_CHANGED, [changed.map(refOf)]);
        await insertSites(client, changed.flatMap(sitesOf));
      }
      await client.query(RECORD, [epoch, revision, TAG_RULES_VERSION]);
      if (whole) await client.query('ANALYZE (SKIP_LOCKED) sites');
    });
  });
}

// Unlike a row lock, this writes nothing, and it is taken every second.
const TRY_LOCK = `SELECT WHERE pg_try_advisory_xact_lock('tables_indexed'::regclass::bigint)`;
const DELETE_CHANGED = 'DELETE FROM sites WHERE NOT imported AND source = ANY ($1)';
const RECORD = 'UPDATE tables_indexed SET epoch = $1, revision = $2, tag_rules = $3';

function sitesOf({ place }: MirrorRow): Site[] {
  const table = place && readTable(place);
  if (!table) return [];
  const { lat, lon } = table;
  const address = addressOf(place.tags);
  const site = { ...address, lat, lon, imported: false, source: refOf(table), weight: SITE_WEIGHT };

  const sites: Site[] = [];
  if (table.name) sites.push({ ...site, kind: 'table', name: storable(table.name) });
  if (address.street) sites.push({ ...site, kind: 'street', name: null, number: null });
  if (address.street && address.number) sites.push({ ...site, kind: 'address', name: null });
  return sites;
}
