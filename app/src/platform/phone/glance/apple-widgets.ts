import { ExtensionStorage } from '@bacons/apple-targets';
import { applicationId } from 'expo-application';
import { AppState } from 'react-native';
import { SHORTCUT_LINK } from '../../../features/glance/app-link.ts';
import { parseSnapshot, type NearestSnapshot } from '../../../features/glance/snapshot.ts';
import type { Stop } from '../../../services.ts';
import { appGroupOf, SNAPSHOT_KEY, TAP_KEY } from '../native-names.ts';

const TAP_LASTS_MS = 2 * 60_000;
/** Nothing signals a tap, and the control may note it just after the app has come to the front. */
const LOOK_AFTER_MS = [0, 250, 1000, 2000];

const group = new ExtensionStorage(appGroupOf(applicationId ?? ''));

async function show(snapshot: NearestSnapshot): Promise<void> {
  // As a string: the library stores an object in a form that Swift's string read would miss.
  group.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  ExtensionStorage.reloadWidget();
  ExtensionStorage.reloadControls();
}

const read = () => parseSnapshot(group.get(SNAPSHOT_KEY));

/** A control cannot be trusted to open our scheme, so it opens the app and notes the time. */
function takeTap(): string | null {
  const tappedAt = group.get(TAP_KEY);
  if (!tappedAt) return null;
  group.remove(TAP_KEY);
  const isRecent = Math.abs(Date.now() - Number(tappedAt)) < TAP_LASTS_MS;
  return isRecent ? SHORTCUT_LINK : null;
}

function onTap(listener: (link: string) => void): Stop {
  let timers: ReturnType<typeof setTimeout>[] = [];

  function look() {
    const link = takeTap();
    if (link) listener(link);
  }
  function keepLooking() {
    timers.forEach(clearTimeout);
    timers = LOOK_AFTER_MS.map((delay) => setTimeout(look, delay));
  }

  keepLooking();
  const subscription = AppState.addEventListener('change', keepLooking);
  return () => {
    subscription.remove();
    timers.forEach(clearTimeout);
  };
}

export const appleWidgets = { show, read, takeTap, onTap };
