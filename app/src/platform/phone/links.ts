import { Linking, Platform, Share } from 'react-native';
import { appLink, SHORTCUT_LINK } from '../../features/glance/app-link.ts';
import { frameAt } from '../../features/glance/snapshot.ts';
import type { Links } from '../../services.ts';
import { widgets } from './glance/widgets.ts';
import { takeLaunchLink } from './launch-link.ts';
import { isSignInReply } from './sign-in.ts';

const isForScreens = (url: string) => !isSignInReply(url);

export const links: Links = {
  canOpen: (url) => Linking.canOpenURL(url).catch(() => false),
  open: (url) => Linking.openURL(url),

  async share({ title, url }) {
    // Android shares only the message, and iOS would share both.
    const { action } = await Share.share(
      Platform.OS === 'ios' ? { title, url } : { title, message: url },
    );
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  },

  incoming: {
    prefixes: [appLink('')],

    async getInitialURL() {
      const url = widgets.takeTap() ?? takeLaunchLink(isForScreens);
      return url && destinationOf(url);
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        takeLaunchLink(isForScreens);
        if (isForScreens(url)) listener(destinationOf(url));
      });
      const stopTaps = widgets.onTap((url) => listener(destinationOf(url)));
      return () => {
        subscription.remove();
        stopTaps();
      };
    },
  },
};

/** A shortcut names no table, so it opens one only while that can be trusted. */
function destinationOf(url: string): string {
  if (url !== SHORTCUT_LINK) return url;
  const snapshot = widgets.read();
  const trusted = snapshot && frameAt(snapshot, Date.now()).mark === 'tick';
  return trusted ? snapshot.link : appLink('nearest');
}
