import { boxAround, distanceM, splitAtDateLine, WORLD, type Box } from '@changing-table/core/geo';
import { MAX_RESULTS } from '@changing-table/core/search/result';
import type { Pool } from 'pg';
import { allKeysOf, lastKeyWith } from '../keys.ts';
import type { SiteMatch } from '../match.ts';
import type { PlacesCalled } from '../places/find-places.ts';
import type { Place } from '../places/place.ts';
import { namesArea } from '../query/area.ts';
import type { Reading } from '../query/readings.ts';
import type { Site } from './site.ts';

/** A town's radius is a guess, and its outskirts count too. */
const OUTSKIRTS = 1.5;

interface Probe {
  reading: Reading;
  within: Place | null;
  box: Box;
}

export async function findSites(
  pool: Pool,
  readings: Reading[],
  placesCalled: PlacesCalled,
): Promise<SiteMatch[]> {
  const probes = readings.flatMap((reading) => probesOf(reading, placesCalled(reading.area)));
  const { rows } = await pool.query<Site & { key: string; probe: number }>({
    name: 'find sites',
    text: FIND,
    values: [JSON.stringify(probes.map(rangeOf))],
  });

  return rows.flatMap(({ key, probe, ...site }) => {
    const { reading, within } = probes[probe] ?? {};
    if (!reading) return [];
    return {
      reading,
      site,
      // The next village has a high street too.
      weight: site.weight - (within ? distanceM(within, site) / within.radius / OUTSKIRTS : 0),
      exact: key === reading.key,
      inArea: Boolean(within) || namesArea(reading, allKeysOf(site.street, site.city)),
    };
  });
}

function probesOf(reading: Reading, areas: Place[]): Probe[] {
  const inAreas = areas.flatMap((within) => {
    const boxes = splitAtDateLine(boxAround(within, within.radius * OUTSKIRTS));
    return boxes.map((box) => ({ reading, within, box }));
  });
  return reading.leads ? [...inAreas, { reading, within: null, box: WORLD }] : inAreas;
}

function rangeOf({ reading, within, box: [south, west, north, east] }: Probe, probe: number) {
  const { key, number, area, slip } = reading;
  const canBeUnfinished = !slip && (within !== null || area.length === 0);
  const last = canBeUnfinished ? lastKeyWith(key) : key;
  return { probe, first: key, last, house: number, south, west, north, east };
}

// A street comes once for each table on it and each cell that it crosses.
const FIND = `
  SELECT probe, best.*
  FROM json_to_recordset($1) AS range (
    probe int, first text, last text, house text, south float8, west float8, north float8, east float8
  ), LATERAL (
    SELECT * FROM sites
    WHERE left(key, 2) = left(first, 2) AND number_key = house AND key BETWEEN first AND last
      AND lat BETWEEN south AND north AND lon BETWEEN west AND east
    ORDER BY weight DESC, key LIMIT ${3 * MAX_RESULTS}
  ) AS best`;
