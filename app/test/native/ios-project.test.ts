import { parse } from '@bacons/xcode/json';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { NATIVE_TEXTS } from '../../plugins/native-texts.ts';
import { LANGUAGES } from '../../src/features/language/languages.ts';
import { prebuild, RELEASE } from '../support/prebuild.ts';

const APP = 'ios/ChangingTableMap';

const { read } = await prebuild('ios');
const plist = (file) => createRequire(import.meta.url)('@expo/plist').default.parse(read(file));

const { objects } = parse(read(`${APP}.xcodeproj/project.pbxproj`));
const all = (isa) => Object.values(objects).filter((object) => object.isa === isa);
const targets = all('PBXNativeTarget');
const [app, extension] = ['ChangingTableMap', 'glance'].map((name) =>
  targets.find((target) => target.name === name),
);

const filesOf = (target, phase) =>
  target.buildPhases
    .filter((id) => objects[id].isa === `PBX${phase}BuildPhase`)
    .flatMap((id) => objects[id].files.map((file) => objects[objects[file].fileRef].path));

const settingsOf = (target) =>
  objects[objects[target.buildConfigurationList].buildConfigurations.at(-1)].buildSettings;

test('the app embeds one extension, for widgets, signed by the same team', () => {
  expect(targets).toHaveLength(2);
  expect(filesOf(app, 'CopyFiles')).toEqual(['glance.appex']);
  expect(plist('targets/glance/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
  expect([app, extension].map(settingsOf)).toMatchObject([
    { PRODUCT_BUNDLE_IDENTIFIER: 'org.example.tables', DEVELOPMENT_TEAM: 'ABCDE12345' },
    { PRODUCT_BUNDLE_IDENTIFIER: 'org.example.tables.glance', DEVELOPMENT_TEAM: 'ABCDE12345' },
  ]);
  expect(Number(settingsOf(extension).IPHONEOS_DEPLOYMENT_TARGET)).toBe(18);
});

test("Siri is only in the app, and the snapshot and the control's intent are in both targets", () => {
  expect(filesOf(app, 'Sources')).toContain('ChangingTableMap/Shortcuts.swift');
  expect(filesOf(extension, 'Sources')).toEqual([]);

  const [folder] = extension.fileSystemSynchronizedGroups.map((id) => objects[id]);
  const exceptionsFor = (target) =>
    folder.exceptions.map((id) => objects[id]).find((set) => objects[set.target] === target)
      .membershipExceptions;
  expect(folder.path).toBe('glance');
  expect(exceptionsFor(extension)).toEqual(['Info.plist', 'expo-target.config.js']);
  expect(exceptionsFor(app)).toEqual(['_shared/OpenNearestIntent.swift', '_shared/Snapshot.swift']);
});

test('both targets have the one app group, and no other entitlement', () => {
  const group = { 'com.apple.security.application-groups': ['group.org.example.tables'] };
  expect(plist(`${APP}/ChangingTableMap.entitlements`)).toEqual(group);
  expect(plist('ios/.targets/glance/generated.entitlements')).toEqual(group);
});

test('the app asks only for location, and has no background mode', () => {
  const info = plist(`${APP}/Info.plist`);
  expect(Object.keys(info).filter((key) => key.includes('UsageDescription'))).toEqual([
    // The dev client's, which its build step takes out of a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(JSON.stringify(all('PBXShellScriptBuildPhase'))).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
  expect(info.NSLocationWhenInUseUsageDescription).toBe(NATIVE_TEXTS.en.whenInUse);
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the app takes its own links, and may ask for the four navigation apps', () => {
  const info = plist(`${APP}/Info.plist`);
  expect(info.CFBundleURLTypes).toEqual([
    { CFBundleURLSchemes: ['changingtable', RELEASE.APP_ID] },
  ]);
  expect(info.LSApplicationQueriesSchemes).toEqual(['maps', 'comgooglemaps', 'waze', 'om']);
});

test.each([APP, 'targets/glance'])('the privacy manifest of %s declares no tracking', (folder) => {
  const manifest = plist(`${folder}/PrivacyInfo.xcprivacy`);
  expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
  });
});

test.each(Object.keys(LANGUAGES))('permissions, Siri and the widget have texts in %s', (code) => {
  const { whenInUse, always, name, askSiri } = NATIVE_TEXTS[code];
  const expected = { InfoPlist: [whenInUse, always], Localizable: [name], AppShortcuts: [askSiri] };
  for (const [table, texts] of Object.entries(expected)) {
    const file = `${code}.lproj/${table}.strings`;
    expect(filesOf(app, 'Resources')).toContain(file);
    for (const text of texts) expect(read(`${APP}/Supporting/${file}`)).toContain(`= "${text}";`);
  }
  const { strings } = JSON.parse(read('targets/glance/Localizable.xcstrings'));
  expect(strings[NATIVE_TEXTS.en.name].localizations[code].stringUnit.value).toBe(name);
});

test('each colour that the widget names has a light and a dark value', () => {
  const swift =
    read('targets/glance/NearestView.swift') + read('targets/glance/NearestWidget.swift');
  for (const name of swift.match(/\w+Role/g)) {
    const { colors } = JSON.parse(
      read(`targets/glance/Assets.xcassets/${name}.colorset/Contents.json`),
    );
    expect(colors).toHaveLength(2);
  }
});

test('a release with no settings fails, and names each that it lacks', async () => {
  await expect(prebuild('ios', {})).rejects.toThrow(
    /Set APP_ID to .*\n- Set APPLE_TEAM_ID .*\n- Set EXPO_PUBLIC_SERVER_URL .*\n- Set EXPO_PUBLIC_OSM_CLIENT_ID/,
  );
});
