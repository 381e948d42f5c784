import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';
import { geolocationOf, HOME } from './places.ts';
import { OSM_URL } from './web-app.ts';

const USUAL_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE = {
  viewport: { width: 390, height: 800 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  reducedMotion: 'reduce',
  geolocation: geolocationOf(HOME),
  permissions: ['geolocation'],
} satisfies BrowserContextOptions;

export function findChromium(): string {
  const { CHROMIUM } = process.env;
  for (const name of CHROMIUM ? [CHROMIUM] : USUAL_NAMES) {
    const path = which.sync(name, { nothrow: true });
    if (path) return path;
  }
  throw new Error('Cannot find Chromium: install it, or set CHROMIUM to the path of its program.');
}

/** The build's one name for OpenStreetMap leads to this port, and no other name leads anywhere. */
export function launchOptionsFor(osmPort: number): LaunchOptions {
  const rules = [
    `MAP ${new URL(OSM_URL).hostname} 127.0.0.1:${osmPort}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${rules.join(', ')}`, '--no-proxy-server'],
  };
}
