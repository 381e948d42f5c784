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
import { packIntegers } from './integers.ts';

export interface Contents extends Pick<Header, 'kind' | 'epoch' | 'asOf'> {
  /** Neighbours in this list should be neighbours on the map: that packs smallest. */
  tables: { length: number; slice: (start: number, end: number) => Table[] };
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
      id: packIntegers(slice.map((table) => table.osmId)),
      lat: packIntegers(stepsBetween(slice.map((table) => table.lat))),
      lon: packIntegers(stepsBetween(slice.map((table) => table.lon))),
      version: packIntegers(slice.map((table) => table.version)),
      day: packIntegers(slice.map((table) => Math.floor(Date.parse(table.editedAt) / DAY_MS))),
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

function stepsBetween(degrees: number[]): number[] {
  const steps = degrees.map((value) => Math.round(value * STEPS_PER_DEGREE));
  return steps.map((value, index) => value - (steps[index - 1] ?? 0));
}

function fields(names: (keyof Table)[]) {
  return (table: Table) => {
    const picked: Record<string, unknown> = {};
    for (const name of names) picked[name] = table[name];
    return picked;
  };
}

/** Numbers values by first appearance in the pack. A slice adds those that no earlier one had. */
function sharedColumn(valueOf: (table: Table) => unknown) {
  const numbers = new Map<string, number>();
  return (slice: Table[]) => {
    const added: unknown[] = [];
    const picks = slice.map((table) => {
      const value = valueOf(table);
      const key = JSON.stringify(value);
      const known = numbers.get(key);
      if (known !== undefined) return known;
      added.push(value);
      numbers.set(key, numbers.size);
      return numbers.size - 1;
    });
    return { added, picks: packIntegers(picks) };
  };
}
