import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Fix, Locator, Permission, Stop } from '../../services.ts';

const OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  // Otherwise each new watch asks the user again to turn on Google's location service.
  mayShowUserSettingsDialog: false,
};
const LAST_KNOWN_MS = 10 * 60_000;

export const location: Locator = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),

  async request() {
    const before = await Location.getForegroundPermissionsAsync();
    if (!before.granted && before.canAskAgain) {
      return permissionOf(await Location.requestForegroundPermissionsAsync());
    }
    if (!before.granted) await Linking.openSettings();
    else if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return permissionOf(before);
  },

  watch: (onFix, onFailure) =>
    subscribing(async (whileWanted) => {
      const report = whileWanted((position: Location.LocationObject) => onFix(fixOf(position)));
      const fail = async () =>
        whileWanted(onFailure)(
          (await location.permission()) === 'granted' ? 'unavailable' : 'denied',
        );
      try {
        // With location switched off, Android reports nothing at all.
        if (!(await Location.hasServicesEnabledAsync())) await fail();
        const last = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MS });
        if (last) report(last);
        return await Location.watchPositionAsync(OPTIONS, report, fail);
      } catch {
        await fail();
        return null;
      }
    }),

  watchHeading: (onHeading) =>
    subscribing((whileWanted) =>
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        // True north is -1 until the phone knows where it is.
        whileWanted(onHeading)(trueHeading < 0 ? magHeading : trueHeading),
      ).catch(() => null),
    ),
};

export async function currentFix(): Promise<Fix> {
  const options = { ...OPTIONS, accuracy: Location.Accuracy.Balanced };
  return fixOf(await Location.getCurrentPositionAsync(options));
}

function fixOf({ coords, timestamp }: Location.LocationObject): Fix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
  return { lat, lon, accuracyM, takenAt: Math.round(timestamp) };
}

function permissionOf({ status, granted }: Location.PermissionResponse): Permission {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return granted ? 'granted' : 'denied';
}

type WhileWanted = <Value>(listener: (value: Value) => void) => (value: Value) => void;

/** A subscription that can be stopped before it has begun. */
function subscribing(
  subscribe: (whileWanted: WhileWanted) => Promise<Location.LocationSubscription | null>,
): Stop {
  let wanted = true;
  const subscription = subscribe((listener) => (value) => {
    if (wanted) listener(value);
  });
  return () => {
    wanted = false;
    void subscription.then((begun) => begun?.remove());
  };
}
