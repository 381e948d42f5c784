import { notReadySnapshot } from '../../features/glance/snapshot-of.ts';
import { openFeatures } from '../../features/open-features.ts';
import type { Services } from '../../services.ts';
import { onAndroidWidgetDue } from './glance/android-widgets.tsx';
import { onFenceLeft } from './glance/fence.ts';
import { currentFix } from './location.ts';

/** What the app does when the system wakes it with no screen. Its features are never started. */
export function registerBackgroundWork(services: Services): void {
  onFenceLeft(async (centre) => {
    const { glance } = await openFeatures(services);
    await glance?.onFenceLeft(centre, currentFix);
  });

  onAndroidWidgetDue(async () => {
    // Opening them activates the user's language.
    await openFeatures(services);
    return notReadySnapshot();
  });
}
