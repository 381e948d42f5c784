import type { OsmType } from '@changing-table/core/osm';
import { firstText } from '@changing-table/core/tags/words';
import type { PoolClient } from 'pg';
import { insertRows } from '../../database/insert-rows.ts';
import { ADDRESS_KEYS, addressOf, storable, type Address } from '../sites/address.ts';
import type { Extract, MapObject } from './extract.ts';

export const WANTED_KEYS = [...ADDRESS_KEYS, 'name', 'highway', 'place'];

/** A relation is placed by its ways and a way by its nodes, which come earlier in a file. */
const PASSES: OsmType[] = ['relation', 'way', 'node'];

const NOT_STREETS = ['platform', 'bus_stop', 'proposed', 'elevator', 'corridor'];

/**
 * Fills the temporary table `points` with every node of every street and address. What still lacks
 * a position waits in the database, so an extract of any size takes the same memory.
 */
export async function gather(
  client: PoolClient,
  extract: Extract,
  onPass?: (type: OsmType) => void,
): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE points (
      owner text, street text, number text, city text, lat float8, lon float8
    ) ON COMMIT DROP;
    CREATE TEMPORARY TABLE waiting (
      owner text, street text, number text, city text, type text, ref bigint
    ) ON COMMIT DROP;
    CREATE INDEX ON waiting (ref)`);

  for (const type of PASSES) {
    onPass?.(type);
    for await (const block of extract.read()) {
      const objects = block.filter((object) => object.type === type);
      if (objects.length > 0) await gatherBlock(client, type, objects);
    }
    await client.query('ANALYZE waiting, points');
  }
}

/** A street has no number. The owner is the object that carries the tags. */
type Entry = Address & { owner: string };

async function gatherBlock(client: PoolClient, type: OsmType, objects: MapObject[]) {
  const byId = new Map(objects.map((object) => [object.id, object]));
  const { rows: inherited } = await client.query<Entry & { id: number }>(
    'SELECT owner, street, number, city, ref::float8 AS id FROM waiting WHERE type = $1 AND ref = ANY ($2)',
    [type, [...byId.keys()]],
  );

  const [points, waiting]: [object[], object[]] = [[], []];
  for (const { id, ...entry } of [...inherited, ...objects.flatMap(entriesOf)]) {
    const object = byId.get(id);
    if (object?.type === 'node') points.push({ ...entry, lat: object.lat, lon: object.lon });
    else if (object) for (const part of partsOf(object)) waiting.push({ ...entry, ...part });
  }
  await insertRows(client, 'points', points);
  await insertRows(client, 'waiting', waiting);
}

function entriesOf({ type, id, tags }: MapObject): (Entry & { id: number })[] {
  if (!tags) return [];
  const entry = { id, owner: `${type}/${id}`, ...addressOf(tags) };
  if (entry.street && entry.number) return [entry];

  const isRoad = type !== 'node' && tags.highway && !NOT_STREETS.includes(tags.highway);
  const street = isRoad || tags.place === 'square' ? storable(firstText(tags.name)) : null;
  return street ? [{ ...entry, street, number: null }] : [];
}

function partsOf(object: Exclude<MapObject, { type: 'node' }>) {
  return object.type === 'way'
    ? object.nodes.map((ref) => ({ type: 'node', ref }))
    : object.members;
}
