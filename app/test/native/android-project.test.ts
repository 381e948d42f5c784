import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { NATIVE_TEXTS } from '../../plugins/native-texts.ts';
import { LANGUAGES } from '../../src/features/language/languages.ts';
import { prebuild, RELEASE } from '../support/prebuild.ts';

const require = createRequire(import.meta.url);
const { readAndroidManifestAsync } = require('expo/config-plugins').AndroidConfig.Manifest;

const MAIN = 'android/app/src/main';

const { read, path } = await prebuild('android');
const { manifest } = await readAndroidManifestAsync(path(`${MAIN}/AndroidManifest.xml`));
const [application] = manifest.application;

/** The manifests of the libraries, which a build merges into the app's. */
const libraries = await Promise.allSettled(
  Object.keys(require('../../package.json').dependencies).map((name) =>
    readAndroidManifestAsync(path(`../node_modules/${name}/android/src/main/AndroidManifest.xml`)),
  ),
).then((results) => results.flatMap(({ value }) => value?.manifest ?? []));

const nameOf = ({ $ }) => $['android:name'];

test('the app and its libraries ask only for the permissions in use', () => {
  const asked = [manifest, ...libraries].flatMap((one) => one['uses-permission'] ?? []);
  const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const kept = asked.map(nameOf).filter((name) => !removed.includes(name));
  expect([...new Set(kept)].map((name): string => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
  ]);
});

test('nothing is backed up, and only a debug build may use plain HTTP', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  expect(read('android/app/src/debug/AndroidManifest.xml')).toContain(
    'usesCleartextTraffic="true"',
  );
});

test("no library's provider is left open to other apps, as the widget's pictures would be", () => {
  const isExported = ({ $ }) => $['android:exported'] === 'true';
  const open = libraries.flatMap((one) => one.application?.[0].provider ?? []).filter(isExported);
  expect(open.map(nameOf)).toEqual(['.RNWidgetImageProvider']);
  expect(application.provider[0].$).toMatchObject({
    'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
    'android:authorities': open[0].$['android:authorities'],
    'android:exported': 'false',
    'android:grantUriPermissions': 'true',
    'tools:replace': 'android:exported',
  });
});

test('the identifier and the maps key come from the settings', () => {
  expect(read('android/app/build.gradle')).toMatch(/applicationId.*'org\.example\.tables'/);
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('the widget and the launcher shortcut are declared, and the app takes their links', () => {
  const [activity] = application.activity;
  expect(application.receiver.map(nameOf)).toEqual(['.widget.Nearest']);
  expect(read(`${MAIN}/java/org/example/tables/widget/Nearest.java`)).toContain('RNWidgetProvider');
  expect(activity['meta-data'].map(nameOf)).toEqual(['android.app.shortcuts']);
  expect(read(`${MAIN}/res/xml/shortcuts.xml`)).toContain('android:data="changingtable://glance"');
  expect(activity['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([
    { $: { 'android:scheme': 'changingtable' } },
  ]);
});

test('the app may ask for a browser and the four navigation apps', () => {
  const intents = manifest.queries.flatMap(({ intent }) => intent);
  expect(intents.map(({ data }) => data[0].$['android:scheme'])).toEqual([
    'https',
    'google.navigation',
    'waze',
    'om',
    'osmand.api',
  ]);
});

test.each(Object.keys(LANGUAGES))('the widget and the shortcut have texts in %s', (code) => {
  const strings = read(`${MAIN}/res/values${code === 'en' ? '' : `-b+${code}`}/strings.xml`);
  expect(strings).toContain(`"nearest_name">${NATIVE_TEXTS[code].name}<`);
  expect(strings).toContain(`"nearest_description">${NATIVE_TEXTS[code].description}<`);
});

test('a release with a blank maps key and a plain HTTP server fails, and names both', async () => {
  const settings = {
    ...RELEASE,
    ANDROID_MAPS_KEY: ' ',
    EXPO_PUBLIC_SERVER_URL: 'http://example.org',
  };
  await expect(prebuild('android', settings)).rejects.toThrow(
    /:\n- Set ANDROID_MAPS_KEY .*\n- Set EXPO_PUBLIC_SERVER_URL to the https/,
  );
});

test('a development build needs no server address, and can be opened by the dev client', async () => {
  const { APP_ID, ANDROID_MAPS_KEY } = RELEASE;
  const build = await prebuild('android', { APP_VARIANT: 'development', APP_ID, ANDROID_MAPS_KEY });
  expect(build.read(`${MAIN}/AndroidManifest.xml`)).toContain('"exp+changing-table-map"');
});
