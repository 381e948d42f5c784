import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SHORTCUT_LINK } from '../src/features/glance/app-link.ts';

const shortcuts = (appId: string) => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="nearest"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/nearest_name">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="${SHORTCUT_LINK}"
      android:targetPackage="${appId}"
      android:targetClass="${appId}.MainActivity" />
  </shortcut>
</shortcuts>
`;

/** A fixed shortcut is there before the first launch, and cannot show an old distance. */
export const withLauncherShortcut: ConfigPlugin<string> = (config, appId) =>
  withAndroidManifest(config, async (mod) => {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, 'shortcuts.xml'), shortcuts(appId));

    const $ = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(activity, { 'meta-data': [{ $ }] });
    return mod;
  });
