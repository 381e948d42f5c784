import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

const require = createRequire(import.meta.url);
const CLI = require.resolve('expo/bin/cli');
/** Expo's development server calls this, and Node 20 lacks it. */
const WITH_RESOLVERS = require.resolve('core-js/actual/promise/with-resolvers');
const CALL_NO_HOST = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo keys its cache by the `EXPO_PUBLIC_` values that it fills in, so none can be stale. */
export async function exportApp(
  platform: 'web' | 'ios' | 'android',
  folder: string,
  flags: string[] = [],
) {
  const args = [CLI, 'export', '--platform', platform, '--output-dir', folder, ...flags];
  await promisify(execFile)(process.execPath, args, {
    cwd: APP_FOLDER,
    env: { ...process.env, ...CALL_NO_HOST, NODE_ENV: 'production' },
  });
}

export function spawnExpo(project: string, args: string[], env: Record<string, string>) {
  return spawn(process.execPath, ['--require', WITH_RESOLVERS, CLI, ...args], {
    cwd: project,
    env: { ...process.env, ...CALL_NO_HOST, ...env },
  });
}
