import pLimit from 'p-limit';
import type { Fix, Services, Stop } from '../../services.ts';
import type { LanguageFeature } from '../language/language.ts';
import type { LocationFeature } from '../location/location.ts';
import type { NearestFeature } from '../nearest/nearest.ts';
import type { SettingsFeature } from '../settings/settings.ts';
import type { TablesFeature } from '../tables/tables.ts';
import { createBackgroundRefresh } from './background-refresh.ts';
import {
  foundSnapshot,
  noLocationSnapshot,
  noneNearbySnapshot,
  notReadySnapshot,
} from './snapshot-of.ts';
import type { NearestSnapshot } from './snapshot.ts';
import type { GlanceSurfaces } from './surfaces.ts';

interface Dependencies extends Pick<Services, 'lifecycle'> {
  settings: SettingsFeature;
  language: Pick<LanguageFeature, 'store'>;
  location: Pick<LocationFeature, 'store'>;
  nearest: Pick<NearestFeature, 'store'>;
  tables: Pick<TablesFeature, 'nearest' | 'now'>;
}

/** Keeps the nearest table on the widgets. It follows the user, never a point that they picked. */
export function createGlance(surfaces: GlanceSurfaces, dependencies: Dependencies) {
  const { settings, language, location, nearest, tables } = dependencies;
  const inTurn = pLimit(1);
  let shownWords = '';

  async function snapshotAt(fix: Fix): Promise<NearestSnapshot> {
    const wishes = {
      ...settings.store.getState(),
      passedOver: nearest.store.getState().passedOver,
    };
    const result = await tables.nearest(fix, wishes).catch(() => null);
    if (result?.status !== 'ready') return notReadySnapshot();
    if (!result.lead) return noneNearbySnapshot(fix);
    const clockErrorMs = Date.now() - tables.now();
    return foundSnapshot(result.lead, {
      fix,
      view: wishes.view,
      units: language.store.getState().units,
      deviceTime: (time) => time + clockErrorMs,
    });
  }

  /** The system rations redraws, so one that would change no word is skipped. */
  async function show(snapshot: NearestSnapshot): Promise<void> {
    const words = [snapshot.link, ...snapshot.frames.map(({ spoken }) => spoken)].join();
    if (words === shownWords) return;
    await surfaces.show(snapshot);
    shownWords = words;
  }

  const showAt = async (fix: Fix) => show(await snapshotAt(fix));

  async function refresh(): Promise<void> {
    const { fix, permission, unavailable } = location.store.getState();
    if (fix) return showAt(fix);
    // While the first fix is awaited, the last run's result stays and goes on ageing.
    if (permission === 'denied' || unavailable) return show(noLocationSnapshot());
  }

  /** A surface that fails keeps its old result, which ages; the next change tries it again. */
  function refreshSoon(): void {
    if (inTurn.pendingCount === 0) inTurn(refresh).catch(() => {});
  }

  const background = createBackgroundRefresh({ ...dependencies, fence: surfaces.fence, showAt });

  function start(): Stop {
    // Nearest moves on with every change of position, view, filters, tables or answers.
    const sources = [nearest, location, language];
    const stops = [...sources.map(({ store }) => store.subscribe(refreshSoon)), background.start()];
    refreshSoon();
    return () => stops.forEach((stop) => stop());
  }

  return { start, setBackgroundRefresh: background.set, onFenceLeft: background.onFenceLeft };
}
