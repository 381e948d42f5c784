import type { TableRef } from '@changing-table/core/osm';

/** As much of the stack's state as links and screens read. */
export interface State {
  index?: number;
  routes: { name: string; params?: { ref?: TableRef }; state?: State }[];
}

export function activeTabOf({ routes }: State): string {
  const tabs = routes[0]?.state;
  return tabs?.routes[tabs.index ?? 0]?.name ?? 'Map';
}

export function openTableOf({ routes }: State): TableRef | undefined {
  return routes.filter(({ name }) => name === 'Table').at(-1)?.params?.ref;
}
