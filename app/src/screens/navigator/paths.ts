import { parseRef, refOf } from '@changing-table/core/osm';
import { activeTabOf, openTableOf, type State } from '../frame/navigation-state.ts';
import type { TabRoutes } from '../frame/routes.ts';

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Map: '',
  Nearest: 'nearest',
  Search: 'find',
  Mine: 'mine',
};

/** Far above any link of ours, with room for what a messenger appends. */
const MAX_LINK_LENGTH = 2000;

/** The screens that a link opens. Undefined, for any other link, leaves the app where it is. */
export function stateOfPath(link: string): State | undefined {
  if (link.length > MAX_LINK_LENGTH) return undefined;
  // A link pasted from a message often ends with the sentence's punctuation.
  const path = link
    .toLowerCase()
    .replace(/[?#].*/s, '')
    .replace(/^\/+|[/.,)\s]+$/g, '');

  const [tab] = Object.entries(TAB_PATHS).find(([, known]) => known === path) ?? [];
  if (tab) return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] };

  const key = path.startsWith('table/') ? parseRef(path.slice('table/'.length)) : null;
  if (!key) return undefined;
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'Table', params: { ref: refOf(key) } }] };
}

/** Other sheets and pages keep the address of what is under them, so no position enters one. */
export function pathOfState(state: State): string {
  const ref = openTableOf(state);
  const [, path] = Object.entries(TAB_PATHS).find(([tab]) => tab === activeTabOf(state)) ?? [];
  return ref ? `/table/${ref}` : `/${path}`;
}
