import { distanceM, type Point } from '../geo.ts';
import type { Tags } from '../osm.ts';
import { fits, isDone, type Edit } from './edit.ts';

/** `same`: someone gave the same answer first. */
export type Conflict = 'deleted' | 'moved' | 'changed' | 'same';

const SAME_PLACE_M = 30;

/** Why the edit must not be written to the object as it is now, if there is a reason. */
export function conflictOf(
  edit: Edit,
  seenAt: Point,
  now: Point & { tags: Tags },
): Conflict | null {
  // Whoever nudged a point has vouched for it, so it is no longer ours alone to delete.
  if (distanceM(seenAt, now) > (edit.action === 'delete' ? 0 : SAME_PLACE_M)) return 'moved';
  if (isDone(edit, now.tags)) return 'same';
  return fits(edit, now.tags) ? null : 'changed';
}
