import type { PoolClient, QueryResultRow } from 'pg';

/** The rows of a query, without holding them all. The client must be in a transaction. */
export async function* selectInBatches<Row extends QueryResultRow>(
  client: PoolClient,
  query: string,
  values: unknown[] = [],
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batches CURSOR FOR ${query}`, values);
  for (;;) {
    const { rows } = await client.query<Row>('FETCH 1000 FROM batches');
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE batches');
}
