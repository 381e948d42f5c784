export const SCHEME = 'changingtable';

/** A link that opens the phone app at a path, such as `table/node/123`. */
export function appLink(path: string): string {
  return `${SCHEME}://${path}`;
}

/** What the control, Siri and Android's launcher shortcut open. */
export const SHORTCUT_LINK = appLink('glance');
