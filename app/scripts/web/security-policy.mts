import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { readConfig, readTilesUrl } from '../../src/platform/config.ts';

/** The build cannot know the origin that will serve it. */
const OWN_ORIGIN = 'https://own-origin.invalid';

/** The page may run only its own scripts, and call only the addresses in the build's settings. */
export function securityPolicy(): string {
  const config = readConfig(OWN_ORIGIN);
  const origins = [config.serverUrl, config.osmApiUrl, config.osmWebUrl, readTilesUrl(config)]
    .map((url) => new URL(url).origin)
    .filter((origin) => origin !== OWN_ORIGIN);
  // react-native-web adds an empty <style> and fills it through the CSS object model.
  const emptyStyle = `'sha256-${createHash('sha256').digest('base64')}'`;

  return [
    "default-src 'none'",
    "script-src 'self' 'wasm-unsafe-eval'",
    `style-src 'self' ${emptyStyle}`,
    "img-src 'self' data:",
    "manifest-src 'self'",
    `connect-src 'self' ${[...new Set(origins)].join(' ')}`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** In the page itself, it holds on any host and in the offline copy. */
export async function addPolicy(page: string, policy: string): Promise<void> {
  const tag = `<meta http-equiv="Content-Security-Policy" content="${policy}" />`;
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('<head>', `<head>\n    ${tag}`));
}
