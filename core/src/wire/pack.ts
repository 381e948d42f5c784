import type { OsmKey } from '../osm.ts';
import type { Table } from '../table.ts';
import {
  accessSchema,
  DAY_MS,
  FORMAT_VERSION,
  placeSchema,
  SLICE_SIZE,
  STEPS_PER_DEGREE,
  type Header,
} from './format.ts';

export interface Contents extends Pick<Header, 'kind' | 'epoch' | 'asOf'> {
  /** Neighbours in this list should be neighbours on the map: that packs smallest. */
  tables: readonly Table[];
  removed?: readonly OsmKey[];
}

/** The lines of a pack, each made only when it is asked for. */
export function* pack({ kind, epoch, asOf, tables, removed = [] }: Contents): Generator<string> {
  yield line({ changingTables: FORMAT_VERSION, kind, epoch, asOf, count: tables.length, removed });

  const places = sharedColumn(fields(placeSchema.keyof().options));
  const accesses = sharedColumn(fields(accessSchema.keyof().options));
  const hours = sharedColumn((table) => table.hours);
  for (let start = 0; start < tables.length; start += SLICE_SIZE) {
    const slice = tables.slice(start, start + SLICE_SIZE);
    yield line({
      id: slice.map((table) => table.osmId),
      lat: differences(slice.map((table) => Math.round(table.lat * STEPS_PER_DEGREE))),
      lon: differences(slice.map((table) => Math.round(table.lon * STEPS_PER_DEGREE))),
      version: slice.map((table) => table.version),
      day: slice.map((table) => Math.floor(Date.parse(table.editedAt) / DAY_MS)),
      name: slice.map((table) => table.name),
      street: slice.map((table) => table.street),
      place: places(slice),
      access: accesses(slice),
      hours: hours(slice),
    });
  }
}

function line(value: object): string {
  return `${JSON.stringify(value)}\n`;
}

function differences(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function fields(names: (keyof Table)[]) {
  return (table: Table) => Object.fromEntries(names.map((name) => [name, table[name]]));
}

/** Numbers values by first appearance in the pack. A slice adds those that no earlier one had. */
function sharedColumn(valueOf: (table: Table) => unknown) {
  const numbers = new Map<string, number>();
  return (slice: Table[]) => {
    const added: unknown[] = [];
    const picks = slice.map((table) => {
      const value = valueOf(table);
      const key = JSON.stringify(value);
      if (!numbers.has(key)) {
        numbers.set(key, numbers.size);
        added.push(value);
      }
      return numbers.get(key);
    });
    return { added, picks };
  };
}
