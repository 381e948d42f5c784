import type { Point } from '@changing-table/core/geo';
import type { NearestSnapshot } from './snapshot.ts';

/** The widgets, the control and the shortcuts, which show the nearest table outside the app. */
export interface GlanceSurfaces {
  show: (snapshot: NearestSnapshot) => Promise<void>;
  fence: Fence;
}

/** One circle around the user. Leaving it wakes the app in the background. */
export interface Fence {
  isAllowed: () => Promise<boolean>;
  /** Asks for location at all times, or opens the system's settings where it will not ask again. */
  request: () => Promise<boolean>;
  moveTo: (centre: Point, radiusM: number) => Promise<void>;
  remove: () => Promise<void>;
}
