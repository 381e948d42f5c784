import { distanceM, type Point } from '@changing-table/core/geo';
import type { Fix } from '../../services.ts';
import { qualityOf } from '../location/fix-quality.ts';

const ON_SITE_M = 50;

/** Whether the user's position vouches for a new table there. Any other has to be confirmed. */
export function isOnSite(fix: Fix | null, at: Point, now: number): boolean {
  if (!fix || qualityOf(fix, now) !== 'good') return false;
  return Math.max(distanceM(fix, at), fix.accuracyM ?? 0) <= ON_SITE_M;
}
