import type { Colour } from '@changing-table/core/colour';
import type { Box, Point } from '@changing-table/core/geo';
import type { FeatureCollection, LineString } from 'geojson';

/** At zoom 0 the world is 512 points wide, and each step doubles it. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera {
  box: Box;
}

export type MarkerLook =
  | { kind: 'table'; colour: Colour; pending: boolean; selected: boolean }
  | { kind: 'cluster'; count: number };

export interface MapMarker extends Point {
  key: string;
  /** The accessible name. */
  label: string;
  look: MarkerLook;
}

export type Streets = FeatureCollection<
  LineString,
  { kind: 'main' | 'street' | 'path' | 'water'; name: string | null }
>;

/** What the phone's map and the browser's both do. North is always up; the map fills its parent. */
export interface MapViewProps {
  /** Where the map opens. It moves there again whenever this is a new object. */
  camera: Camera;
  label: string;
  markers: readonly MapMarker[];
  user: (Point & { accuracyM: number | null }) | null;
  /** A point that the user chose. With `onDrag` it can be dragged. */
  flag?: Point & { label: string; onDrag?: (point: Point) => void };
  /** Points along the bottom edge that cards cover. The map keeps its maker's credit above them. */
  coveredBottom?: number;
  /** Whom the screen must credit for the streets. A phone's map draws its own logo instead. */
  onCreditChange?: (credit: string | undefined) => void;
  /** Drawn over the blank grid and under the markers. */
  streets?: Streets;
  /** Called once the map knows its size, without waiting for tiles, and after each move. */
  onViewportChange: (viewport: Viewport) => void;
  /** Called when tiles start or stop arriving, as far as the map can tell. */
  onTilesChange?: (available: boolean) => void;
  onMarkerPress?: (key: string) => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
}
