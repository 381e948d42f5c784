import type { Pool, PoolClient } from 'pg';
import { inTransaction } from '../../database/transaction.ts';
import { insertRows } from '../../database/insert-rows.ts';
import { placesOf } from './gazetteer.ts';
import type { NewPlace, Place, PlaceName } from './place.ts';

/** Few enough that preparing them holds up no request. */
const NAMES_PER_BATCH = 2000;

/**
 * Adds the places of at least this population that the first load still lacks. It does nothing
 * while another process loads places. Resolves to whether they are all there.
 */
export function loadPlacesDownTo(
  pool: Pool,
  leastPopulation: number,
  { path, signal }: { path: string; signal?: AbortSignal },
): Promise<boolean> {
  return inTransaction(pool, 'READ COMMITTED', async (client) => {
    const { rows } = await client.query<{
      down_to_population: number;
      imported_countries: string[];
    }>('SELECT * FROM places_loaded FOR UPDATE SKIP LOCKED');
    const [loaded] = rows;
    if (!loaded) return false;
    if (loaded.down_to_population <= leastPopulation) return true;

    const places = placesOf(path, {
      leastPopulation,
      signal,
      isWanted: ({ population, country }) =>
        population < loaded.down_to_population && !loaded.imported_countries.includes(country),
    });
    await insertPlaces(client, places);
    await client.query('UPDATE places_loaded SET down_to_population = $1', [leastPopulation]);
    await client.query(ANALYSE);
    return true;
  });
}

/** Replaces the places of each country in the dump, all at once. Resolves to their number. */
export function importPlaces(
  pool: Pool,
  path: string,
  onProgress?: (places: number) => void,
): Promise<number> {
  return inTransaction(pool, 'READ COMMITTED', async (client) => {
    await client.query('SELECT FROM places_loaded FOR UPDATE');
    const { firstId, count } = await insertPlaces(client, placesOf(path), onProgress);
    await client.query(DELETE_REPLACED, [firstId]);
    await client.query(RECORD_IMPORTED, [firstId]);
    await client.query(ANALYSE);
    return count;
  });
}

const ANALYSE = 'ANALYZE places, place_names';
const NEW_COUNTRIES = 'SELECT DISTINCT country FROM places WHERE id >= $1';

const RECORD_IMPORTED = `
  UPDATE places_loaded
  SET imported_countries = ARRAY(SELECT unnest(imported_countries) UNION ${NEW_COUNTRIES})`;

const DELETE_REPLACED = `
  WITH replaced AS (
    DELETE FROM places
    WHERE id < $1 AND country = ANY (ARRAY(${NEW_COUNTRIES}))
    RETURNING id
  )
  DELETE FROM place_names USING replaced WHERE place = replaced.id`;

async function insertPlaces(
  client: PoolClient,
  newPlaces: AsyncIterable<NewPlace>,
  onProgress?: (places: number) => void,
) {
  const { rows } = await client.query<{ last: number | null }>(
    'SELECT max(id) AS last FROM places',
  );
  const firstId = (rows[0]?.last ?? 0) + 1;
  const places: Place[] = [];
  const placeNames: (PlaceName & { place: number })[] = [];
  let count = 0;

  async function flush() {
    await insertRows(client, 'places', places.splice(0));
    await insertRows(client, 'place_names', placeNames.splice(0));
    onProgress?.(count);
  }

  for await (const { names, ...place } of newPlaces) {
    const id = firstId + count++;
    places.push({ id, ...place });
    placeNames.push(...names.map((name) => ({ ...name, place: id })));
    if (placeNames.length >= NAMES_PER_BATCH) await flush();
  }
  await flush();
  return { firstId, count };
}
