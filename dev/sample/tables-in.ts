import type { Point } from '@changing-table/core/geo';
import type { OsmElement } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import { hasTable, readTable, type ClockAt } from '@changing-table/core/tags/read-table';

/** The records that a mirror of these objects would list. */
export function tablesIn(elements: OsmElement[], clockAt?: ClockAt): Table[] {
  const byRef = new Map(elements.map((element) => [`${element.type}/${element.id}`, element]));

  function pointsOf(element: OsmElement | undefined): Point[] {
    if (!element) return [];
    if (element.type === 'node') return [element];
    const refs =
      element.type === 'way'
        ? element.nodes.map((id) => `node/${id}`)
        : element.members.map(({ type, ref }) => `${type}/${ref}`);
    return refs.flatMap((ref) => pointsOf(byRef.get(ref)));
  }

  return elements.flatMap((element) => {
    const { type: osmType, id: osmId, version, timestamp: editedAt, tags } = element;
    if (!hasTable(tags)) return [];
    const points = pointsOf(element);
    const lat = middleOf(points.map((point) => point.lat));
    const lon = middleOf(points.map((point) => point.lon));
    return readTable({ osmType, osmId, lat, lon, version, editedAt, tags }, clockAt) ?? [];
  });
}

function middleOf(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}
