import type { Point } from '@changing-table/core/geo';
import type { OsmElement } from '@changing-table/core/osm';

export interface Sample {
  /** Tables, venues without one, and the nodes and ways that outline them. */
  elements: OsmElement[];
  /** The path of a PMTiles archive. */
  basemap: string;
  /** Streets and house numbers, or the path of an `.osm.pbf` extract that holds them. */
  addresses: OsmElement[] | string;
  /** Somewhere with streets and a green table nearby. */
  home: Point;
}
