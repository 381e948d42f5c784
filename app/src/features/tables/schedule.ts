import type { Point } from '@changing-table/core/geo';
import type { Lifecycle } from '../../services.ts';
import { BACK_OFF_MS, type Server } from '../server/server.ts';
import { areaOf } from './area.ts';
import type { Outage } from './outage.ts';
import type { TablesStore } from './state.ts';
import type { Sync } from './sync.ts';

/** The mirror and a CDN may add half a minute, and an edit should show within 90 s. */
const POLL_MS = 50_000;
const AREA_FRESH_MS = 10 * 60_000;

/** These do not pass by themselves, and each try may cost a download of the world. */
const LASTING: Outage[] = ['newerFormat', 'tooLarge', 'diskFull', 'storage'];
const LASTING_RETRY_MS = 5 * 60_000;

export type Schedule = ReturnType<typeof startSchedule>;

/** Decides when to ask the server. Failures reach the user through the store. */
export function startSchedule(
  sync: Sync,
  store: TablesStore,
  { server, lifecycle }: { server: Server; lifecycle: Lifecycle },
) {
  const areaRequests = new AbortController();
  const askedAt = new Map<string, number>();
  /** Null while the world is not being asked for. */
  let worldRequests: AbortController | null = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function syncNow(): Promise<void> {
    clearTimeout(timer);
    const signal = worldRequests?.signal;
    if (!signal || !lifecycle.isInFront()) return;
    await sync.world(signal).catch(() => {});
    if (signal.aborted) return;
    clearTimeout(timer);
    timer = setTimeout(syncNow, pauseAfter(store.getState().outage, server));
  }

  function pauseWorld(): void {
    clearTimeout(timer);
    worldRequests?.abort();
    worldRequests = null;
  }

  function isDue(area: string): boolean {
    const { asOf, areas } = store.getState();
    const isFresh = Math.abs(Date.now() - (areas.get(area) ?? -Infinity)) < AREA_FRESH_MS;
    const justAsked = performance.now() - (askedAt.get(area) ?? -Infinity) < BACK_OFF_MS;
    return !asOf && !isFresh && !justAsked;
  }

  async function loadAround(point: Point): Promise<void> {
    const area = areaOf(point);
    if (!isDue(area)) return;
    // The very first pins get a slow line to themselves.
    const isFirst = askedAt.size === 0 && store.getState().areas.size === 0;
    askedAt.set(area, performance.now());
    if (isFirst) pauseWorld();
    await sync.area(area, areaRequests.signal).catch(() => {});
    if (!isFirst || areaRequests.signal.aborted) return;
    worldRequests = new AbortController();
    await syncNow();
  }

  function stop(): void {
    areaRequests.abort();
    pauseWorld();
  }

  void syncNow();
  return { syncNow, loadAround, stop };
}

function pauseAfter(outage: Outage | null, server: Server): number {
  if (!outage) return POLL_MS;
  if (outage === 'busy') return server.pauseLeftMs();
  return LASTING.includes(outage) ? LASTING_RETRY_MS : BACK_OFF_MS;
}
