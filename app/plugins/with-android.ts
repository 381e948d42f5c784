import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';
import { ANDROID_WIDGET } from '../src/platform/phone/native-names.ts';
import { LIGHT } from '../src/ui/palette.ts';
import { navSchemes } from './nav-schemes.ts';
import { withLauncherShortcut } from './with-launcher-shortcut.ts';
import { setting } from './with-required-settings.ts';

/** Expo's template and the libraries ask for these. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const WIDGET: Widget = {
  name: ANDROID_WIDGET,
  label: '@string/nearest_name',
  description: '@string/nearest_description',
  minWidth: '180dp',
  minHeight: '110dp',
  targetCellWidth: 3,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
};

export const withAndroid: ConfigPlugin<string> = (config, appId) => {
  const icon = './assets/icon-android.png';
  config.android = {
    package: appId,
    // The last viewport and the centre of the fence tell where the user was.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: icon, monochromeImage: icon, backgroundColor: LIGHT.action },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  };
  return withPlugins(config, [
    ['react-native-maps', { androidGoogleMapsApiKey: setting('ANDROID_MAPS_KEY') }],
    ['react-native-android-widget', { widgets: [WIDGET] }],
    [withLauncherShortcut, appId],
    withPrivateWidgetImages,
    withNavQueries,
  ]);
};

/** The library lets every app read the widget's picture. WidgetHostModule.kt admits the launcher. */
const withPrivateWidgetImages: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const provider = {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    };
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(application, { provider: [{ $: provider }] });
    return mod;
  });

const withNavQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const intent = navSchemes('android').map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    mod.modResults.manifest.queries.push({ intent });
    return mod;
  });
