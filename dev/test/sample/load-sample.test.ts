import { colourOf } from '@changing-table/core/colour';
import { boxAround, distanceM } from '@changing-table/core/geo';
import { elementSchema } from '@changing-table/core/osm';
import { openArchive } from '@changing-table/server/basemap/archive';
import { tilesIn } from '@changing-table/server/basemap/tile-grid';
import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { hasRealData, realData } from '../../../core/test/support/real-data.ts';
import { loadSample } from '../../sample/load-sample.ts';
import { tablesIn } from '../../sample/tables-in.ts';

describe.for(['generated', ...(hasRealData ? ['real'] : [])])('the %s sample', async (kind) => {
  const { elements, basemap, home, addresses } = await loadSample(
    kind === 'real' ? realData() : kind,
  );
  const tables = tablesIn(elements);
  const coloursNearby = tables
    .filter((table) => distanceM(home, table) < 500)
    .map(({ room }) => colourOf(room, 'dad'));

  test('is made of whole objects that each have their own id', () => {
    expect(elements.filter((element) => !elementSchema.safeParse(element).success)).toEqual([]);
    expect(new Set(elements.map(({ type, id }) => `${type}/${id}`)).size).toBe(elements.length);
  });

  test('has its home on detailed streets, a short walk from a green table', async () => {
    const [tile] = tilesIn(boxAround(home, 1), 14);
    expect(await openArchive(basemap).sizeOf(tile!)).toBeGreaterThan(10_000);
    expect(coloursNearby).toContain('green');
  });

  if (kind === 'generated') {
    test('has every colour near home, and venues on streets that have house numbers', () => {
      expect(new Set(coloursNearby).size).toBe(3);
      const streets = new Set((addresses as any[]).map(({ tags }) => tags['addr:street']));
      const venues = elements.filter(({ tags }) => tags['addr:street'] && !tags.changing_table);
      expect(venues.length).toBeGreaterThan(100);
      expect(venues.filter(({ tags }) => !streets.has(tags['addr:street']))).toEqual([]);
    });
  } else {
    test('puts each way and relation at the centre that its export gives', async () => {
      const exported = JSON.parse(await readFile(realData('tables.json'), 'utf8')).elements;
      const centres = new Map<string, any>(
        exported.map(({ type, id, center }) => [type + id, center]),
      );
      const errors = tables
        .filter(({ osmType }) => osmType !== 'node')
        .map((table) => distanceM(table, centres.get(table.osmType + table.osmId)));
      expect(errors.length).toBeGreaterThan(100);
      expect(Math.max(...errors)).toBeLessThan(0.02);
    });
  }
});
