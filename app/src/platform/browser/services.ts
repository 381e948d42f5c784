import './page.css';
import { usesMetricSystem } from 'react-native-localize';
import { i18n } from '../../features/language/i18n.ts';
import type { Services } from '../../services.ts';
import { readConfig, readTilesUrl } from '../config.ts';
import { openDatabase } from './database.ts';
import { holdFocus } from './hold-focus.ts';
import { links } from './links.ts';
import { listen } from './listen.ts';
import { locator } from './location.ts';
import { lazyMap } from './map/lazy-map.tsx';
import { network } from './network.ts';
import { secrets } from './secrets.ts';
import { createSignIn } from './sign-in.ts';

export function browserServices(): Services {
  // Without one there is no storage, no location and no encryption.
  if (!isSecureContext) {
    document.body.textContent = 'This app needs a secure connection. Open its https:// address.';
    throw new Error(document.body.textContent);
  }

  const config = readConfig(location.origin);
  const tabs = new BroadcastChannel('stored');
  const isInFront = () => document.visibilityState === 'visible';
  // Otherwise the browser may clear unsent answers when the disk runs low.
  void navigator.storage.persist();
  i18n.on('change', () => (document.documentElement.lang = i18n.locale));

  return {
    platform: 'web',
    config,
    databases: { user: openDatabase('user'), downloads: openDatabase('downloads') },
    exclusively: async (name, work) => navigator.locks.request(name, () => work()),
    otherTabs: {
      tell: (topic) => tabs.postMessage(topic),
      listen: (topic, listener) =>
        listen<MessageEvent>(tabs, 'message', ({ data }) => data === topic && listener()),
    },
    secrets,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    network,
    lifecycle: {
      isInFront,
      onChange: (listener) => listen(document, 'visibilitychange', () => listener(isInFront())),
    },
    location: locator,
    locale: () => ({ languageTags: [...navigator.languages], usesMetric: usesMetricSystem() }),
    links,
    signIn: createSignIn(),
    glance: null,
    holdFocus,
    warnBeforeClosing: () => listen(window, 'beforeunload', (event) => event.preventDefault()),
    MapView: lazyMap(readTilesUrl(config)),
  };
}
