import { boxAround, type Point } from '@changing-table/core/geo';
import type { Pool } from 'pg';
import { LARGEST_TOWN_RADIUS_M } from './place.ts';

export interface Surroundings {
  district: string | null;
  town: string | null;
  country: string | null;
}

const DISTRICT_RADIUS_M = 1500;

/** Worked out for each search, so that tables and addresses need not wait for places to load. */
export async function surroundingsOf(pool: Pool, points: Point[]): Promise<Surroundings[]> {
  if (points.length === 0) return [];
  const spots = points.map(({ lat, lon }) => {
    const [south, west, north, east] = boxAround({ lat, lon }, LARGEST_TOWN_RADIUS_M);
    return {
      lat,
      lon,
      south,
      north,
      west: west > lon ? -180 : west,
      east: east < lon ? 180 : east,
    };
  });
  const values = [JSON.stringify(spots)];
  return (await pool.query<Surroundings>({ name: 'surroundings', text: NEARBY, values })).rows;
}

// The town is the one that the spot lies deepest in: a city's edge beats a village beyond it.
const NEARBY = `
  SELECT nearby.*
  FROM json_to_recordset($1)
    AS spot (lat float8, lon float8, south float8, west float8, north float8, east float8),
  LATERAL (
    SELECT
      (array_agg(name ORDER BY metres)
        FILTER (WHERE kind = 'district' AND metres < ${DISTRICT_RADIUS_M}))[1] AS district,
      (array_agg(name ORDER BY metres / radius) FILTER (WHERE kind = 'town'))[1] AS town,
      (array_agg(country ORDER BY metres) FILTER (WHERE kind <> 'region'))[1] AS country
    FROM places, LATERAL (
      SELECT 111195 * (point(places.lat - spot.lat, (places.lon - spot.lon) * cosd(spot.lat)) <-> point(0, 0))
    ) AS distance (metres)
    WHERE places.lat BETWEEN south AND north AND places.lon BETWEEN west AND east
  ) AS nearby`;
