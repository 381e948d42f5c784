import { Platform } from 'react-native';
import type { NearestSnapshot } from '../../../features/glance/snapshot.ts';
import type { Stop } from '../../../services.ts';
import { androidWidgets } from './android-widgets.tsx';
import { appleWidgets } from './apple-widgets.ts';

interface Widgets {
  show: (snapshot: NearestSnapshot) => Promise<void>;
  read: () => NearestSnapshot | null;
  /** The link behind a recent tap on a surface that cannot open links itself. Gives it once. */
  takeTap: () => string | null;
  onTap: (listener: (link: string) => void) => Stop;
}

export const widgets: Widgets =
  Platform.OS === 'ios'
    ? appleWidgets
    : { ...androidWidgets, takeTap: () => null, onTap: () => () => {} };
