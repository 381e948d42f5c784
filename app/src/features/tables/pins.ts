import type { Filters } from '@changing-table/core/filters';
import type { Box, Point } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import Supercluster from 'supercluster';
import type { Cell } from './cells.ts';
import { fromGrid, GRID_ZOOM } from './grid.ts';
import type { ShownTable } from './overlay.ts';
import type { Shown } from './shown.ts';

export type Pin = Point & { key: string } & (
    | { kind: 'table'; table: ShownTable }
    /** Tables on one spot, which no zoom would part. */
    | { kind: 'stack'; tables: ShownTable[] }
    /** Centred at `zoom`, its tables fill a phone's screen. */
    | { kind: 'cluster'; count: number; zoom: number }
  );

/** Each is a native view on a phone. */
export const MAX_PINS = 300;

const MAX_ZOOM = 22;
/** From here in, only pins that would touch are joined. Further out, the map gets room to show. */
const WALKING_ZOOM = 13;

// In points on the screen.
const PIN_WIDTH = 44;
const ROOMY_RADIUS = 68;
const HALF_A_PHONE = 160;

export async function pinsOf(
  shown: Shown,
  viewport: { box: Box; zoom: number },
  filters: Filters,
): Promise<Pin[]> {
  const zoom = Math.min(MAX_ZOOM, Math.max(0, Math.round(viewport.zoom)));
  const radius = (zoom < WALKING_ZOOM ? ROOMY_RADIUS : PIN_WIDTH) * 2 ** (zoom - viewport.zoom);
  const clusters = cluster(await shown.cellsIn(viewport.box, zoom, filters), zoom, radius);

  const idsToShow = ({ ids, spread }: Cell) =>
    ids && (spread < PIN_WIDTH / 2 || zoom >= GRID_ZOOM) ? ids.split(',').map(Number) : [];
  const records = await shown.byIds(clusters.flatMap(idsToShow));

  return clusters.map((cell): Pin => {
    const ids = idsToShow(cell).sort((a, b) => a - b);
    const tables = ids.flatMap((id) => records.get(id) ?? []);
    const [table] = tables;
    if (!table) return clusterPin(cell, zoom);
    const place = { key: tables.map(refOf).join(), lat: table.lat, lon: table.lon };
    return tables.length > 1
      ? { ...place, kind: 'stack', tables }
      : { ...place, kind: 'table', table };
  });
}

function clusterPin(cell: Cell, zoom: number): Pin {
  const fitting = Math.floor(GRID_ZOOM - Math.log2(cell.spread / HALF_A_PHONE));
  return {
    ...fromGrid(cell),
    key: `${cell.count} at ${Math.round(cell.x)},${Math.round(cell.y)}`,
    kind: 'cluster',
    count: cell.count,
    zoom: Math.max(zoom + 1, Math.min(GRID_ZOOM, fitting)),
  };
}

/** Joins cells within the radius, and more of them where a large window holds too many. */
function cluster(cells: Cell[], zoom: number, radius: number): Cell[] {
  // The fullest gather their neighbours, so that clusters sit on towns.
  const points = [...cells]
    .sort((a, b) => b.count - a.count)
    .map((cell) => {
      const { lat, lon } = fromGrid(cell);
      const geometry = { type: 'Point' as const, coordinates: [lon, lat] };
      return { type: 'Feature' as const, geometry, properties: { cells: [cell] } };
    });
  const groups = new Supercluster<{ cells: Cell[] }, { cells: Cell[] }>({
    minZoom: zoom,
    maxZoom: zoom,
    radius,
    reduce: (group, other) => (group.cells = [...group.cells, ...other.cells]),
  })
    .load(points)
    .getClusters([-180, -90, 180, 90], zoom);

  const clusters = groups.map(({ properties }) => merge(properties.cells));
  return clusters.length > MAX_PINS ? cluster(clusters, zoom, radius * 2) : clusters;
}

function merge(cells: Cell[]): Cell {
  const total = (value: (cell: Cell) => number) =>
    cells.reduce((sum, cell) => sum + value(cell) * cell.count, 0);
  const count = total(() => 1);
  const [x, y] = [total((cell) => cell.x) / count, total((cell) => cell.y) / count];
  const reach = (cell: Cell) => Math.hypot(cell.x - x, cell.y - y) + cell.spread;
  const ids = cells.map((cell) => cell.ids);
  const spread = Math.max(...cells.map(reach));
  return { x, y, count, spread, ids: ids.includes(null) ? null : ids.join() };
}
