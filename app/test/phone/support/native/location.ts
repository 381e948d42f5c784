import { device, system } from '../device.ts';
import { expoModule } from './expo-module.ts';

const isAndroid = process.env.EXPO_OS === 'android';

function permission(kind) {
  const status = device.permissions[kind];
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function ask(kind) {
  if (device.permissions[kind] === 'undetermined') {
    device.permissions[kind] = device.userAllows ? 'granted' : 'denied';
  }
  return permission(kind);
}

function demand(kind) {
  if (!permission(kind).granted) throw new Error(`Not authorised for ${kind} location`);
}

function position() {
  demand('foreground');
  const { lat: latitude, lon: longitude } = device.position;
  return { coords: { latitude, longitude, accuracy: 10 }, timestamp: Date.now() + 0.25 };
}

function report(watchId) {
  if (device.locationOn)
    ExpoLocation.emit('Expo.locationChanged', { watchId, location: position() });
  else if (!isAndroid) ExpoLocation.emit('Expo.locationError', { watchId, reason: 'Disabled' });
}
system.on('moved', () => device.watches.forEach(report));

export const ExpoLocation = expoModule({
  getForegroundPermissionsAsync: async () => permission('foreground'),
  getBackgroundPermissionsAsync: async () => permission('background'),
  requestForegroundPermissionsAsync: async () => ask('foreground'),
  requestBackgroundPermissionsAsync: async () => ask('background'),
  hasServicesEnabledAsync: async () => device.locationOn,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => position(),
  async watchPositionImplAsync(watchId) {
    demand('foreground');
    device.watches.add(watchId);
    report(watchId);
  },
  watchDeviceHeading: async () => {},
  removeWatchAsync: async (watchId) => device.watches.delete(watchId),
  async startGeofencingAsync(taskName, { regions }) {
    demand('background');
    device.fences.set(taskName, regions[0]);
  },
});

export const ExpoTaskManager = expoModule({
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (taskName) => device.fences.has(taskName),
  async unregisterTaskAsync(taskName) {
    if (!device.fences.delete(taskName)) throw new Error('Task not found');
  },
  notifyTaskFinishedAsync: async () => system.emit('task finished'),
});
