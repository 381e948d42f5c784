import { createHash, randomFillSync } from 'node:crypto';
import { APP_ID, device, listen, system } from '../device.ts';
import { expoModule } from './expo-module.ts';

const canOpen = (url) => ['https', ...device.installedSchemes].includes(url.split(':')[0]);

export const Linking = {
  canOpenURL: async (url) => canOpen(url),
  async openURL(url) {
    if (!canOpen(url)) throw new Error(`Unable to open URL: ${url}`);
    device.opened.push(url);
  },
  openSettings: async () => device.opened.push('settings'),
  sendIntent: async (action) => device.opened.push(action),
  addEventListener: (_, listener) => listen('link', (url) => listener({ url })),
};

system.on('link', (url) => (device.launchUrl = url));
export const ExpoLinking = expoModule({
  getLinkingURL: () => device.launchUrl,
  clearInitialURL: () => (device.launchUrl = null),
});

export const AppState = {
  get currentState() {
    return device.appState;
  },
  addEventListener: (event, listener) => listen(`app ${event}`, listener),
};

export function setAppState(state) {
  device.appState = state;
  system.emit('app change', state);
}

export const ExpoWebBrowser = expoModule({
  // iOS.
  async openAuthSessionAsync(address) {
    const url = await device.browse(address);
    return { type: url ? 'success' : 'cancel', url };
  },
  // Android, where the reply is an ordinary link.
  async openBrowserAsync(address) {
    setAppState('background');
    void device.browse(address).then((url) => {
      if (url) system.emit('link', url);
      setAppState('active');
    });
    return { type: 'opened' };
  },
});

const networkState = () => ({
  type: device.online ? 'WIFI' : 'NONE',
  isConnected: device.online,
  isInternetReachable: device.online,
});
export const ExpoNetwork = expoModule({ getNetworkStateAsync: async () => networkState() });
system.on('network', () => ExpoNetwork.emit('onNetworkStateChanged', networkState()));

export async function fetch(url, init) {
  device.requests.push({ url, ...init });
  const origin = Object.keys(device.hosts).find((known) => url.startsWith(known));
  if (!device.online || !origin) throw new Error('fetch failed');
  return outside.fetch(url.replace(origin, device.hosts[origin]), init);
}

export const ExpoApplication = { applicationId: APP_ID, nativeApplicationVersion: '1.2.3' };

export const ExpoCrypto = {
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
};

export const RNLocalize = {
  getLocales: () => [{ languageTag: device.languageTag }],
  usesMetricSystem: () => true,
};

export const RNKeychainManager = {
  async setGenericPasswordForOptions(options, username, password) {
    if (!username || !password) throw new Error('you passed empty or null username/password');
    device.keychain.set(options.service, { ...options, username, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) => device.keychain.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => device.keychain.delete(service),
};
