import { passes, type Amenities, type Filters } from '@changing-table/core/filters';
import type { OsmKey } from '@changing-table/core/osm';
import { keyOf, spellingsOf } from '@changing-table/core/search/text';
import { tableSchema, type Table } from '@changing-table/core/table';
import type { SqlValue } from '../../services.ts';
import { toGrid } from './grid.ts';
import type { ShownTable } from './overlay.ts';

// Stored rows depend on these: a change takes a migration that empties the store.
const FIELDS = tableSchema.keyof().options;
const TYPE_CODES = { node: 0, way: 1, relation: 2 };
const WHEELCHAIR = [null, 'yes', 'limited', 'no'] as const;

/** The columns of `tables` from `id` to `record`, which leaves out the names of its fields. */
export function rowOf(table: Table): SqlValue[] {
  const { lat, lon, room } = table;
  const { x, y } = toGrid(table);
  const record = JSON.stringify(FIELDS.map((field) => table[field]));
  return [idOf(table), x, y, lat, lon, room, amenitiesCode(table), searchKeyOf(table), record];
}

export function tableOf(record: string): ShownTable {
  const values: unknown[] = JSON.parse(record);
  const table: Record<string, unknown> = { pending: false };
  FIELDS.forEach((field, index) => (table[field] = values[index]));
  return table as ShownTable;
}

export function idOf({ osmType, osmId }: OsmKey): number {
  return osmId * 4 + TYPE_CODES[osmType];
}

function amenitiesCode({ wheelchair, playCorner, highChair }: Amenities): number {
  return WHEELCHAIR.indexOf(wheelchair) * 4 + Number(playCorner) * 2 + Number(highChair);
}

const EVERY_COMBINATION = WHEELCHAIR.flatMap((wheelchair) =>
  [false, true].flatMap((playCorner) =>
    [false, true].map((highChair) => ({ wheelchair, playCorner, highChair })),
  ),
);

/** A bit for each code that passes, so that SQL needs no copy of the filter rules. */
export function amenitiesMask(filters: Filters): number {
  const passing = EVERY_COMBINATION.filter((amenities) => passes(amenities, filters));
  return passing.reduce((mask, amenities) => mask | (1 << amenitiesCode(amenities)), 0);
}

export function searchKeyOf({ name, street }: Table): string | null {
  const spellings = [name, street].flatMap((text) => (text ? spellingsOf(text) : []));
  return spellings.map(keyOf).join(' ') || null;
}
