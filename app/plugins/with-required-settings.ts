import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

type Platform = 'ios' | 'android';

const SETTINGS = {
  APP_ID: {
    form: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
    is: "the app's identifier in both stores, in letters, digits and dots, such as org.example.tables",
  },
  APPLE_TEAM_ID: { form: /^[A-Z0-9]{10}$/, is: 'the 10 characters of your Apple developer team' },
  ANDROID_MAPS_KEY: { form: /^\S+$/, is: "a key for Google's Maps SDK for Android" },
  EXPO_PUBLIC_SERVER_URL: { form: /^https:\/\/\S+$/i, is: 'the https:// address of your server' },
  EXPO_PUBLIC_OSM_CLIENT_ID: { form: /^\S+$/, is: "the app's OAuth client id at OpenStreetMap" },
};
type Setting = keyof typeof SETTINGS;

export const setting = (name: Setting) => process.env[name]?.trim() || undefined;

/** A build is a release unless it says otherwise. */
export const isDevelopment = () => process.env.APP_VARIANT === 'development';

function requiredFor(platform: Platform): Setting[] {
  const always: Setting[] = platform === 'android' ? ['APP_ID', 'ANDROID_MAPS_KEY'] : ['APP_ID'];
  if (isDevelopment()) return always;
  const signing: Setting[] = platform === 'ios' ? ['APPLE_TEAM_ID'] : [];
  return [...always, ...signing, 'EXPO_PUBLIC_SERVER_URL', 'EXPO_PUBLIC_OSM_CLIENT_ID'];
}

/** Checks when a native project is generated, since a JavaScript bundle needs none of these. */
export const withRequiredSettings: ConfigPlugin<Platform> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      const faults = requiredFor(platform)
        .filter((name) => !SETTINGS[name].form.test(setting(name) ?? ''))
        .map((name) => `\n- Set ${name} to ${SETTINGS[name].is}.`);
      if (faults.length === 0) return mod;
      throw new Error(`This build lacks settings (see docs/phone.md):${faults.join('')}`);
    },
  ]);
