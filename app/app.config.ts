// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import { NATIVE_TEXTS } from './plugins/native-texts.ts';
import { withAndroid } from './plugins/with-android.ts';
import { withIos } from './plugins/with-ios.ts';
import { withNativeTexts } from './plugins/with-native-texts.ts';
import { isDevelopment, setting, withRequiredSettings } from './plugins/with-required-settings.ts';
import { SCHEME } from './src/features/glance/app-link.ts';
import { DARK, LIGHT } from './src/ui/palette.ts';

/** Without identifiers, Expo would stop with wrong advice before the settings are checked. */
const UNNAMED = { ios: { bundleIdentifier: 'no.id' }, android: { package: 'no.id' } };

const LOCATION = {
  locationWhenInUsePermission: NATIVE_TEXTS.en.whenInUse,
  locationAlwaysAndWhenInUsePermission: NATIVE_TEXTS.en.always,
  locationAlwaysPermission: false,
  locationFullAccuracyPermission: false,
  motionUsagePermission: false,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: false,
};

const SPLASH = {
  imageWidth: 120,
  image: './assets/splash-light.png',
  backgroundColor: LIGHT.background,
  dark: { image: './assets/splash-dark.png', backgroundColor: DARK.background },
};

export default function configure({ config }: ConfigContext): ExpoConfig {
  const app: ExpoConfig = {
    ...config,
    name: 'Changing Table Map',
    slug: 'changing-table-map',
    scheme: SCHEME,
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    web: { output: 'single' },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
  const appId = setting('APP_ID');

  // The last plugin's step runs first.
  return withPlugins(appId ? withPhones(app, appId) : { ...app, ...UNNAMED }, [
    [withRequiredSettings, 'ios'],
    [withRequiredSettings, 'android'],
  ]);
}

function withPhones(app: ExpoConfig, appId: string): ExpoConfig {
  return withPlugins(app, [
    [withIos, appId],
    [withAndroid, appId],
    withNativeTexts,
    ['expo-location', LOCATION],
    ['expo-splash-screen', SPLASH],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment() }],
  ]);
}
