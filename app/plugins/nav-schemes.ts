import { navLinks } from '../src/features/route/nav-apps.ts';

/** A phone says whether an app is installed only for schemes that the build declares. */
export function navSchemes(platform: 'ios' | 'android'): string[] {
  return navLinks(platform, { lat: 0, lon: 0, name: '' })
    .map(({ url }) => new URL(url).protocol.slice(0, -1))
    .filter((scheme) => scheme !== 'https');
}
