import { clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Gives the link that last reached the app, once, to the caller that wants it. React Native's own
 * `getInitialURL` loses a link that arrives while Android restores an app that it had killed.
 */
export function takeLaunchLink(isWanted: (url: string) => boolean): string | null {
  const url = getLinkingURL();
  if (!url || !isWanted(url)) return null;
  clearInitialURL();
  return url;
}
