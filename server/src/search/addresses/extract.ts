import type { OsmType, Tags } from '@changing-table/core/osm';

export type MapObject = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; nodes: number[] }
  | { type: 'relation'; members: { type: OsmType; ref: number }[] }
);

/** A part of OpenStreetMap, in any order and with any of its objects missing. */
export interface Extract {
  /** A later import under this name replaces this one where they overlap. */
  name: string;
  /** Starts from the beginning each time. */
  read: () => AsyncIterable<MapObject[]> | Iterable<MapObject[]>;
}
