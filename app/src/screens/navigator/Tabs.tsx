import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import type { ElementType, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { i18n } from '../../features/language/i18n.ts';
import { Icon, type Glyph } from '../../ui/Icon.tsx';
import { useTheme } from '../../ui/theme.ts';
import { dismissToasts } from '../../ui/toast.tsx';
import { Contributions } from '../answer/Contributions.tsx';
import { activeTabOf, openTableOf } from '../frame/navigation-state.ts';
import type { TabRoutes } from '../frame/routes.ts';
import { MapScreen } from '../map/MapScreen.tsx';
import { MineScreen } from '../mine/MineScreen.tsx';
import { NearestScreen } from '../nearest/NearestScreen.tsx';
import { SearchScreen } from '../search/SearchScreen.tsx';

const BAR = { icon: 45, label: 15 };

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const openRef = useNavigationState((stack) =>
    activeTabOf(stack) === 'Map' ? openTableOf(stack) : undefined,
  );
  const tabs: [keyof TabRoutes, string, Glyph, ElementType][] = [
    ['Map', i18n.t('Map'), MapIcon, MapScreen],
    ['Nearest', i18n.t('Nearest'), Navigation, NearestScreen],
    ['Search', i18n.t('Search'), Search, SearchScreen],
    ['Mine', i18n.t('Mine'), User, MineScreen],
  ];

  return (
    <>
      <Contributions />
      <Tab.Navigator
        // A detached map on Android comes back with its old markers under the new ones.
        detachInactiveScreens={false}
        backBehavior="history"
        screenListeners={{ tabPress: dismissToasts }}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: theme.muted,
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: BAR.icon + BAR.label * fontScale + insets.bottom },
        }}
      >
        {tabs.map(([name, title, glyph, Screen]) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title,
              tabBarIcon: ({ focused }) => (
                <Icon glyph={glyph} size={22} colour={focused ? 'action' : 'muted'} />
              ),
            }}
          >
            {({ route }) => (
              <Scene name={name}>
                <Screen route={route} openRef={openRef} />
              </Scene>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </>
  );
}

/** The browser keeps a visited tab's controls on the page, under the active tab. */
function Scene({ name, children }: { name: string; children: ReactNode }) {
  const active = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <View role="main" {...{ inert: !active }} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  label: { fontFamily: 'System', fontSize: 12, fontWeight: '600' },
});
