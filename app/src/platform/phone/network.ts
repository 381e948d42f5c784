import { nativeApplicationVersion } from 'expo-application';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { fetch } from 'expo/fetch';
import type { Network } from '../../services.ts';

const HEADERS = {
  // OpenStreetMap asks for the app's name. The system's own header would describe the phone too.
  'User-Agent': `ChangingTableMap/${nativeApplicationVersion}`,
  // iOS would list the user's languages.
  'Accept-Language': '*',
};

export const network: Network = {
  fetch: (url, init) =>
    fetch(url, { ...init, headers: { ...HEADERS, ...init?.headers }, credentials: 'omit' }),

  async isUnmetered() {
    const { type } = await getNetworkStateAsync();
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  },

  onReconnect(listener) {
    // Android also reports each change of signal strength.
    let before: NetworkStateType | undefined;
    const subscription = addNetworkStateListener(({ type, isInternetReachable }) => {
      const now = isInternetReachable ? type : undefined;
      if (now && now !== before) listener();
      before = now;
    });
    return () => subscription.remove();
  },
};
