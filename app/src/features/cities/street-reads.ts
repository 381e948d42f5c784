import { middleOf } from '@changing-table/core/cities/city-box';
import {
  positionsOf,
  STREET_KINDS,
  type StreetKind,
} from '@changing-table/core/cities/street-line';
import {
  boxHolds,
  distanceM,
  splitAtDateLine,
  type Box,
  type Point,
} from '@changing-table/core/geo';
import { keyOf } from '@changing-table/core/search/text';
import { STEPS_PER_DEGREE } from '@changing-table/core/wire/format';
import type { FeatureCollection, LineString } from 'geojson';
import type { Database } from '../../services.ts';
import type { City } from './city.ts';

/** On a phone each line is a native object. */
export const MAX_LINES = 800;

const SHOWN_FROM_ZOOM: Record<StreetKind, number> = { main: 8, water: 8, street: 12, path: 14 };

/** A long street has a row in each cell that it crosses. */
const ROWS_PER_STREET = 4;

const overlaps = (table: string) =>
  `${table}.south + ${table}.height >= view.south AND ${table}.south <= view.north AND
   ${table}.west + ${table}.width >= view.west AND ${table}.west <= view.east`;

/** The saved streets in a viewport: main roads first, and of each kind the longest. */
export async function streetsIn(
  downloads: Database,
  { box, zoom }: { box: Box; zoom: number },
): Promise<FeatureCollection<LineString, { kind: StreetKind; name: string | null }>> {
  const halves = splitAtDateLine(box).map((half) => half.map((edge) => edge * STEPS_PER_DEGREE));
  const kinds = STREET_KINDS.filter((kind) => zoom >= SHOWN_FROM_ZOOM[kind]).length;
  const rows = await downloads.query<{
    id: string;
    kind: number;
    name: string | null;
    path: string;
  }>(
    `WITH view (south, west, north, east) AS MATERIALIZED (
       SELECT value->>0, value->>1, value->>2, value->>3 FROM json_each(?))
     SELECT cell || '/' || number AS id, kind, name, path
     FROM view CROSS JOIN street_cells AS cells CROSS JOIN street_lines AS lines USING (cell)
     WHERE ${overlaps('cells')} AND ${overlaps('lines')} AND kind < ?
     ORDER BY kind, lines.height + lines.width DESC LIMIT ?`,
    [JSON.stringify(halves), kinds, MAX_LINES],
  );
  return {
    type: 'FeatureCollection',
    features: rows.map(({ id, kind, name, path }) => ({
      type: 'Feature',
      id,
      properties: { kind: STREET_KINDS[kind] ?? 'street', name },
      geometry: { type: 'LineString', coordinates: positionsOf(JSON.parse(path)) },
    })),
  };
}

export interface FoundStreet extends Point {
  name: string;
  city: string;
}

/** Streets whose name holds the text, those that begin with it first. */
export async function findStreets(
  downloads: Database,
  cities: City[],
  text: string,
  limit: number,
): Promise<FoundStreet[]> {
  const key = keyOf(text);
  if (!key) return [];
  const rows = await downloads.query<{ name: string; path: string }>(
    `SELECT name, path FROM (
       SELECT cell, kind, number, instr(' ' || keys, ' ' || ?) = 0 AS inside,
              instr(keys || ' ', ' ') AS letters
       FROM street_names WHERE instr(keys, ?) ORDER BY inside, letters LIMIT ?
     ) JOIN street_lines USING (cell, kind, number)
     ORDER BY inside, letters, height + width DESC`,
    [key, key, limit * ROWS_PER_STREET],
  );

  const found: FoundStreet[] = [];
  for (const { name, path } of rows) {
    const point = halfwayAlong(JSON.parse(path));
    const city = cityAt(point, cities)?.name;
    const known = found.some((street) => street.name === name && street.city === city);
    if (city && !known) found.push({ name, city, ...point });
  }
  return found.slice(0, limit);
}

function halfwayAlong(path: number[]): Point {
  const positions = positionsOf(path);
  const middle = (positions.length - 1) / 2;
  const [fromLon = 0, fromLat = 0] = positions[Math.floor(middle)] ?? [];
  const [toLon = 0, toLat = 0] = positions[Math.ceil(middle)] ?? [];
  return { lat: (fromLat + toLat) / 2, lon: (fromLon + toLon) / 2 };
}

/** Cells reach past a city's box, and boxes overlap. */
function cityAt(point: Point, cities: City[]): City | undefined {
  const holding = cities.filter(({ bbox }) => boxHolds(bbox, point));
  const away = ({ bbox }: City) => distanceM(point, middleOf(bbox));
  return [...(holding.length > 0 ? holding : cities)].sort((a, b) => away(a) - away(b))[0];
}
