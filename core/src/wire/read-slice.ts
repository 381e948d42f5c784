import { z } from 'zod';
import { boxHolds, WORLD } from '../geo.ts';
import { tableSchema, type Table } from '../table.ts';
import { accessSchema, DAY_MS, placeSchema, SLICE_SIZE, STEPS_PER_DEGREE } from './format.ts';
import { integersSchema, unpackIntegers, type Integers } from './integers.ts';

/** One plain test for each item: `z.array` costs many times more where there is no JIT. */
const textsSchema = z.custom<(string | null)[]>(
  (items) =>
    Array.isArray(items) && items.every((item) => item === null || typeof item === 'string'),
);

function sharedSchema<Value>(value: z.ZodType<Value>) {
  return z.object({ added: z.array(value).max(SLICE_SIZE), picks: integersSchema });
}

const sliceSchema = z.object({
  id: integersSchema,
  lat: integersSchema,
  lon: integersSchema,
  version: integersSchema,
  day: integersSchema,
  name: textsSchema,
  street: textsSchema,
  place: sharedSchema(placeSchema),
  access: sharedSchema(accessSchema),
  hours: sharedSchema(tableSchema.shape.hours),
});

/** Reads the slices of one pack, in order: each may use values that earlier ones added. */
export function createSliceReader(): (line: string, count: number) => Table[] {
  const readPlaces = sharedColumn<z.infer<typeof placeSchema>>();
  const readAccesses = sharedColumn<z.infer<typeof accessSchema>>();
  const readHours = sharedColumn<Table['hours']>();
  const startOf = dayFormatter();

  return (line, count) => {
    const slice = sliceSchema.parse(JSON.parse(line));
    if (slice.name.length !== count) throw new Error('A slice has the wrong number of tables.');
    const lats = degreesAfter(unpackIntegers(slice.lat, count));
    const lons = degreesAfter(unpackIntegers(slice.lon, count));
    const versions = unpackIntegers(slice.version, count);
    const days = unpackIntegers(slice.day, count);
    const places = readPlaces(slice.place, count);
    const accesses = readAccesses(slice.access, count);
    const hours = readHours(slice.hours, count);

    return unpackIntegers(slice.id, count).map((osmId, row) => {
      const table = {
        osmId,
        lat: at(lats, row),
        lon: at(lons, row),
        version: at(versions, row),
        editedAt: startOf(at(days, row)),
        name: at(slice.name, row),
        street: at(slice.street, row),
        hours: at(hours, row),
        ...at(places, row),
        ...at(accesses, row),
      };
      if (!boxHolds(WORLD, table)) throw new Error('A table lies outside the world.');
      return table;
    });
  };
}

/** Days repeat, and formatting one costs more than the rest of a table. */
function dayFormatter() {
  const formatted = new Map<number, string>();
  return (day: number) => {
    const start =
      formatted.get(day) ??
      tableSchema.shape.editedAt.parse(new Date(day * DAY_MS).toISOString().replace('.000', ''));
    formatted.set(day, start);
    return start;
  };
}

function degreesAfter(steps: number[]): number[] {
  let sum = 0;
  return steps.map((step) => (sum += step) / STEPS_PER_DEGREE);
}

function sharedColumn<Value>() {
  const values: Value[] = [];
  return ({ added, picks }: { added: Value[]; picks: Integers }, count: number) => {
    values.push(...added);
    return unpackIntegers(picks, count).map((pick) => at(values, pick));
  };
}

function at<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error('A column lacks a value.');
  return item;
}
