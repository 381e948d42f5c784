import type { Point } from '@changing-table/core/geo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';
import type { Fence } from '../../../features/glance/surfaces.ts';
import { location } from '../location.ts';

const TASK = 'left-fence';

export const fence: Fence = {
  isAllowed: async () => (await Location.getBackgroundPermissionsAsync()).granted,

  async request() {
    if ((await location.request()) !== 'granted') return false;
    const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
    if (granted) return true;
    if (canAskAgain) return (await Location.requestBackgroundPermissionsAsync()).granted;
    await Linking.openSettings();
    return false;
  },

  moveTo: ({ lat, lon }, radius) =>
    Location.startGeofencingAsync(TASK, [
      {
        identifier: TASK,
        latitude: lat,
        longitude: lon,
        radius,
        notifyOnEnter: false,
        notifyOnExit: true,
      },
    ]),

  // On Android `stopGeofencingAsync` throws once the permission is gone, and leaves the centre stored.
  async remove() {
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
  },
};

interface FenceEvent {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

/** Must be called while the entry loads. */
export function onFenceLeft(work: (centre: Point) => Promise<void>): void {
  TaskManager.defineTask<FenceEvent | null>(TASK, async ({ data }) => {
    // iOS reports being inside a new fence, although it was not asked to.
    if (data?.eventType !== Location.GeofencingEventType.Exit) return;
    await work({ lat: data.region.latitude, lon: data.region.longitude });
  });
}
