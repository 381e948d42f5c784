import { distanceM, type Point } from '@changing-table/core/geo';
import pLimit from 'p-limit';
import type { Fix, Lifecycle, Stop } from '../../services.ts';
import type { LocationFeature } from '../location/location.ts';
import type { SettingsFeature } from '../settings/settings.ts';
import type { Fence } from './surfaces.ts';

/** Phones miss the edge of a much smaller circle. */
const RADIUS_M = 300;
/** Setting a fence can report at once that it was left, so setting it in one place would loop. */
const LEAST_MOVE_M = 100;

interface Dependencies {
  fence: Fence;
  settings: SettingsFeature;
  location: Pick<LocationFeature, 'store'>;
  lifecycle: Lifecycle;
  showAt: (fix: Fix) => Promise<void>;
}

/** Keeps one fence around the user for as long as they want it and the system allows it. */
export function createBackgroundRefresh(dependencies: Dependencies) {
  const { fence, settings, location, lifecycle, showAt } = dependencies;
  const inTurn = pLimit(1);
  let centre: Point | null = null;

  const isOn = () => settings.store.getState().backgroundRefresh;

  async function stopUnlessWanted(): Promise<void> {
    if (isOn() && (await fence.isAllowed())) return;
    centre = null;
    await fence.remove();
    if (isOn()) await settings.update({ backgroundRefresh: false });
  }

  async function surround(fix: Fix | null): Promise<void> {
    if (!fix || !isOn() || (centre && distanceM(centre, fix) < LEAST_MOVE_M)) return;
    await fence.moveTo(fix, Math.max(RADIUS_M, fix.accuracyM ?? 0));
    centre = fix;
  }

  const follow = () => surround(location.store.getState().fix);
  const review = () => stopUnlessWanted().then(follow);

  function start(): Stop {
    // What fails here is tried again on the next fix, or the next return to the app.
    const attempt = (work: () => Promise<void>) => () => void inTurn(work).catch(() => {});
    const stops = [location.store.subscribe(attempt(follow)), lifecycle.onChange(attempt(review))];
    attempt(review)();
    return () => stops.forEach((stop) => stop());
  }

  /** Says whether it is now on, which takes the system's permission. */
  async function set(wanted: boolean): Promise<boolean> {
    const backgroundRefresh = wanted && (await fence.request());
    await Promise.all([settings.update({ backgroundRefresh }), inTurn(review)]);
    return isOn();
  }

  /** The work of the background task. It reads what is stored, and makes no request. */
  function onFenceLeft(left: Point, locate: () => Promise<Fix>): Promise<void> {
    return inTurn(async () => {
      centre = left;
      await stopUnlessWanted();
      if (!isOn()) return;
      const fix = await locate();
      await Promise.all([surround(fix), showAt(fix)]);
    });
  }

  return { start, set, onFenceLeft };
}
