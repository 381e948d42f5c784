import { getRandomValues } from 'expo-crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';
import { getLocales, usesMetricSystem } from 'react-native-localize';
import type { Services } from '../../services.ts';
import { readConfig } from '../config.ts';
import { phoneDatabase } from './database.ts';
import { fence } from './glance/fence.ts';
import { widgets } from './glance/widgets.ts';
import { lifecycle } from './lifecycle.ts';
import { links } from './links.ts';
import { location } from './location.ts';
import { MapView } from './map/MapView.tsx';
import { network } from './network.ts';
import './plural-rules.ts';
import { secrets } from './secrets.ts';
import { signIn } from './sign-in.ts';

/** Opens nothing yet: the system also starts the app just to redraw a widget. */
export function phoneServices(): Services {
  const locks: Record<string, LimitFunction> = {};

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    config: readConfig(),
    databases: { user: phoneDatabase('user.db'), downloads: phoneDatabase('downloads.db') },
    exclusively: (name, work) => (locks[name] ??= pLimit(1))(work),
    otherTabs: { tell: () => {}, listen: () => () => {} },
    secrets,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    network,
    lifecycle,
    location,
    locale: () => ({
      languageTags: getLocales().map(({ languageTag }) => languageTag),
      usesMetric: usesMetricSystem(),
    }),
    links,
    signIn,
    glance: { show: widgets.show, fence },
    holdFocus(view) {
      // The native stack keeps a screen reader inside the route, and returns it afterwards.
      AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus');
      return () => {};
    },
    warnBeforeClosing: () => () => {},
    MapView,
  };
}
