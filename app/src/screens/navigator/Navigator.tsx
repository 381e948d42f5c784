import {
  DefaultTheme,
  NavigationContainer,
  useNavigationState,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ElementType } from 'react';
import { useStore } from 'zustand';
import { useTheme } from '../../ui/theme.ts';
import { TapGuard } from '../../ui/TapGuard.tsx';
import { CreditsPage } from '../about/CreditsPage.tsx';
import { PrivacyPage } from '../about/PrivacyPage.tsx';
import { answerPages, answerSheets } from '../answer/routes.ts';
import { citySheets } from '../city/routes.ts';
import { useFeatures } from '../frame/features.ts';
import type { Routes } from '../frame/routes.ts';
import { placesPages, placesSheets } from '../mine/places/routes.ts';
import { RoutePickerSheet } from '../route/RoutePickerSheet.tsx';
import { settingsPages, settingsSheets } from '../settings/routes.ts';
import { SameSpotSheet } from '../table/SameSpotSheet.tsx';
import { TableSheet } from '../table/TableSheet.tsx';
import { pathOfState, stateOfPath, TAB_PATHS } from './paths.ts';
import { Tabs } from './Tabs.tsx';
import { useDataToasts } from './use-data-toasts.ts';

const PAGES = {
  Tabs,
  Privacy: PrivacyPage,
  Credits: CreditsPage,
  ...settingsPages,
  ...answerPages,
  ...placesPages,
};

const SHEETS = {
  Table: TableSheet,
  SameSpot: SameSpotSheet,
  RoutePicker: RoutePickerSheet,
  ...settingsSheets,
  ...answerSheets,
  ...placesSheets,
  ...citySheets,
};

/** A sheet slides in by itself, over a route that hides nothing. */
const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** Left to itself, iOS shows a page that lies over a sheet as a card, which a swipe throws away. */
function asPage({ routes }: NavigationState, key: string): NativeStackNavigationOptions {
  const below = routes.slice(
    0,
    routes.findIndex((route) => route.key === key),
  );
  return below.some(({ name }) => name in SHEETS) ? { presentation: 'fullScreenModal' } : {};
}

const Stack = createNativeStackNavigator();

export function Navigator() {
  const { services, language } = useFeatures();
  const theme = useTheme();
  // Screens are given as render functions, so all of them follow a change of language from here.
  useStore(language.store);
  useDataToasts();

  const linking: LinkingOptions<Routes> = {
    prefixes: [],
    ...services.links.incoming,
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS } } },
    getStateFromPath: stateOfPath,
    getPathFromState: pathOfState,
  };
  const colors = {
    primary: theme.action,
    background: theme.background,
    card: theme.surface,
    text: theme.text,
    border: theme.line,
    notification: theme.action,
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: theme.dark, colors }}
      documentTitle={{
        formatter: (options) => [options?.title, 'Changing Table Map'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group
          screenOptions={({ navigation, route }) => asPage(navigation.getState(), route.key)}
        >
          {screensOf(PAGES)}
        </Stack.Group>
        <Stack.Group screenOptions={AS_SHEET}>{screensOf(SHEETS)}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function screensOf(components: Record<string, ElementType>) {
  return Object.entries(components).map(([name, Screen]) => (
    <Stack.Screen key={name} name={name}>
      {({ route }) => (
        <>
          <Screen route={route} />
          <RouteTapGuard />
        </>
      )}
    </Stack.Screen>
  ));
}

function RouteTapGuard() {
  const routes = useNavigationState((stack) => stack.routes);
  return <TapGuard shown={routes.at(-1)?.key} first={routes[0]?.key} />;
}
