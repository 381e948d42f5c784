import type { PoolClient } from 'pg';

/** Inserts objects whose fields are named as the table's columns. */
export async function insertRows(client: PoolClient, table: string, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  await client.query(
    `INSERT INTO ${table} SELECT * FROM json_populate_recordset(null::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}
