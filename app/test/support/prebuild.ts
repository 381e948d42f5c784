import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, vi } from 'vitest';
import { APP_FOLDER } from '../../scripts/expo-cli.mts';

export const RELEASE = {
  APP_ID: 'org.example.tables',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_MAPS_KEY: 'maps-key',
  EXPO_PUBLIC_SERVER_URL: 'https://tables.example.org',
  EXPO_PUBLIC_OSM_CLIENT_ID: 'client',
};

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const PARTS = 'package.json app.config.ts app-intents assets modules plugins src targets'.split(
  ' ',
);

vi.setConfig({ testTimeout: 300_000 });

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
symlinkSync(join(APP_FOLDER, '../node_modules'), join(scratch, 'node_modules'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** Generates a native project in a copy of the app, with these settings and no others. */
export async function prebuild(platform: 'ios' | 'android', settings: object = RELEASE) {
  const cwd = mkdtempSync(join(scratch, 'app-'));
  for (const part of PARTS) cpSync(join(APP_FOLDER, part), join(cwd, part), { recursive: true });
  symlinkSync(join(APP_FOLDER, 'node_modules'), join(cwd, 'node_modules'));

  const env = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = [CLI, 'prebuild', '--no-install', '--platform', platform];
  await promisify(execFile)(process.execPath, args, { cwd, env: { ...env, ...settings } });

  const path = (file: string) => join(cwd, file);
  return { path, read: (file: string) => readFileSync(path(file), 'utf8') };
}
