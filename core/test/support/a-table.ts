import type { Tags } from '../../src/osm.ts';
import type { Table } from '../../src/table.ts';
import { readTable, type TaggedPlace } from '../../src/tags/read-table.ts';

const inBerlin = () => ({ timeZone: 'Europe/Berlin', country: 'de' });

export function read(tags: Tags, place: Partial<TaggedPlace> = {}) {
  const defaults = {
    osmId: 1,
    lat: 52.52,
    lon: 13.405,
    version: 1,
    editedAt: '2026-05-01T00:00:00Z',
  };
  return readTable({ osmType: 'node', ...defaults, ...place, tags }, inBerlin);
}

/** Public toilets with a table in Berlin, read by the real rules. */
export function aTable(tags: Tags = {}, place: Partial<TaggedPlace> = {}): Table {
  return read({ amenity: 'toilets', changing_table: 'yes', ...tags }, place)!;
}
