import { IOSConfig, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { appGroupOf } from '../src/platform/phone/native-names.ts';
import { navSchemes } from './nav-schemes.ts';
import { setting } from './with-required-settings.ts';

/** Apple's codes for why the app uses these. SQLite reads file times and free space. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

export const withIos: ConfigPlugin<string> = (config, appId) => {
  config.ios = {
    bundleIdentifier: appId,
    appleTeamId: setting('APPLE_TEAM_ID'),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [appGroupOf(appId)] },
    infoPlist: { LSApplicationQueriesSchemes: navSchemes('ios') },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  };
  return withPlugins(config, [withSiri, withoutBackgroundModes, '@bacons/apple-targets']);
};

const withSiri: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'Shortcuts.swift',
    contents: readFileSync(join(__dirname, '../app-intents/Shortcuts.swift'), 'utf8'),
    overwrite: true,
  });

/** expo-task-manager asks for background fetch, which a geofence does not use. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });
