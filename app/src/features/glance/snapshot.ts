import type { Colour } from '@changing-table/core/colour';
import type { TableRef } from '@changing-table/core/osm';

export interface NearestSnapshot {
  tableRef: TableRef;
  name: string;
  distanceM: number;
  colour: Colour;
  computedAt: string;
}
