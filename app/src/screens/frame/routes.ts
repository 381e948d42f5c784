import type { Box, Point } from '@changing-table/core/geo';
import type { TableRef } from '@changing-table/core/osm';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Destination } from '../../features/route/nav-apps.ts';

/** With `flaggedAs`, the spot gets a flag of that name. */
export type MapTarget = Point & { bbox?: Box; flaggedAs?: string };

export type TabRoutes = {
  Map: { target: MapTarget } | undefined;
  Nearest: undefined;
  Search: undefined;
  Mine: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
      Table: { ref: TableRef };
      SameSpot: { refs: TableRef[] };
      RoutePicker: { to: Destination };
      Privacy: undefined;
      Credits: undefined;
    }
  }
}

export type Routes = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

/** The stack that holds the tabs, the sheets and the pages. */
export function useStack() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Closes whatever is open and moves the Map there. A table's detail opens over it. */
export function useShowOnMap(): (target: MapTarget, ref?: TableRef | null) => void {
  const stack = useStack();
  return ({ lat, lon, bbox, flaggedAs }, ref) => {
    stack.popTo('Tabs', { screen: 'Map', params: { target: { lat, lon, bbox, flaggedAs } } });
    if (ref) stack.navigate('Table', { ref });
  };
}
