import { z } from 'zod';
import { boxHolds, WORLD } from '../geo.ts';
import { tableSchema, type Table } from '../table.ts';
import { accessSchema, DAY_MS, placeSchema, STEPS_PER_DEGREE } from './format.ts';

/** One plain test for each item: `z.array` costs many times more where there is no JIT. */
function column<Item>(isItem: (item: unknown) => boolean) {
  return z.custom<Item[]>((items) => Array.isArray(items) && items.every(isItem));
}
const integers = column<number>(Number.isSafeInteger);
const texts = column<string | null>((item) => item === null || typeof item === 'string');

function shared<Value>(value: z.ZodType<Value>) {
  return z.object({ added: z.array(value), picks: integers });
}

const sliceSchema = z.object({
  id: integers,
  lat: integers,
  lon: integers,
  version: integers,
  day: integers,
  name: texts,
  street: texts,
  place: shared(placeSchema),
  access: shared(accessSchema),
  hours: shared(tableSchema.shape.hours),
});

/** Reads the slices of one pack, in order: each may use values that earlier ones added. */
export function createSliceReader(): (line: string, count: number) => Table[] {
  const places: z.infer<typeof placeSchema>[] = [];
  const accesses: z.infer<typeof accessSchema>[] = [];
  const hours: Table['hours'][] = [];

  return (line, count) => {
    const slice = sliceSchema.parse(JSON.parse(line));
    if (slice.id.length !== count) throw new Error('A slice has the wrong number of tables.');
    places.push(...slice.place.added);
    accesses.push(...slice.access.added);
    hours.push(...slice.hours.added);

    let [lat, lon] = [0, 0];
    return slice.id.map((osmId, row) => {
      lat += at(slice.lat, row);
      lon += at(slice.lon, row);
      const table = {
        osmId,
        lat: lat / STEPS_PER_DEGREE,
        lon: lon / STEPS_PER_DEGREE,
        version: at(slice.version, row),
        editedAt: new Date(at(slice.day, row) * DAY_MS).toISOString().replace('.000', ''),
        name: at(slice.name, row),
        street: at(slice.street, row),
        hours: at(hours, at(slice.hours.picks, row)),
        ...at(places, at(slice.place.picks, row)),
        ...at(accesses, at(slice.access.picks, row)),
      };
      if (!boxHolds(WORLD, table)) throw new Error('A table lies outside the world.');
      return table;
    });
  };
}

function at<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new Error('A column lacks a value.');
  return item;
}
