import { colourOf } from '@changing-table/core/colour';
import { distanceM } from '@changing-table/core/geo';
import { elementSchema } from '@changing-table/core/osm';
import { describe, expect, test } from 'vitest';
import { generateTables, STEADY_CITY } from '../../sample/generate-tables.ts';
import { tablesIn } from '../../sample/tables-in.ts';

describe('the generated world', () => {
  const elements = generateTables(26_000, 7);
  const tables = tablesIn(elements);

  test('has exactly the listed tables asked for, however few', () => {
    expect(tables).toHaveLength(26_000);
    for (const count of [0, 1, 2, 57])
      expect(tablesIn(generateTables(count, 3))).toHaveLength(count);
  });

  test('is the same for a seed, and another for another', () => {
    expect(generateTables(50, 1)).toEqual(generateTables(50, 1));
    expect(generateTables(50, 1)).not.toEqual(generateTables(50, 2));
  });

  test('is made of valid objects that each have their own id', () => {
    expect(elements.filter((element) => !elementSchema.safeParse(element).success)).toEqual([]);
    expect(new Set(elements.map(({ type, id }) => `${type}/${id}`)).size).toBe(elements.length);
  });

  test('is about 87% grey, and has every room, lock and type of object', () => {
    const grey = tables.filter(({ room }) => colourOf(room, 'dad') === 'grey');
    expect(grey.length / tables.length).toBeCloseTo(0.87, 1.7);
    expect(new Set(tables.map(({ room }) => room)).size).toBe(6);
    expect(new Set(tables.map(({ osmType }) => osmType)).size).toBe(3);
    expect(new Set(tables.map(({ lock }) => lock))).toEqual(new Set([null, 'key', 'centralKey']));
  });

  test('keeps one city the same while the rest grows', () => {
    const inCity = (table) => distanceM(table, STEADY_CITY) < 100_000;
    expect(tables.filter(inCity)).toHaveLength(900);
    expect(tablesIn(generateTables(40_000, 7)).filter(inCity)).toEqual(tables.filter(inCity));
  });
});
