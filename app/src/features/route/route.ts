import type { Services } from '../../services.ts';
import type { SettingsFeature } from '../settings/settings.ts';
import { navLinks, type Destination, type NavLink } from './nav-apps.ts';

export function createRoute(
  { platform, links }: Pick<Services, 'platform' | 'links'>,
  settings: Pick<SettingsFeature, 'store'>,
) {
  const isInstalled = async ({ url }: NavLink) => url.startsWith('https:') || links.canOpen(url);

  /** Says whether an app took the link. */
  const open = ({ url }: NavLink) =>
    links.open(url).then(
      () => true,
      () => false,
    );

  return {
    open,

    /** The installed apps, then the website. */
    async choices(to: Destination): Promise<NavLink[]> {
      const all = navLinks(platform, to);
      const installed = await Promise.all(all.map(isInstalled));
      return all.filter((_, index) => installed[index]);
    },

    /** False when no app is remembered, or the remembered one is gone. */
    async openRemembered(to: Destination): Promise<boolean> {
      const link = navLinks(platform, to).find(({ id }) => id === settings.store.getState().navApp);
      return link !== undefined && (await isInstalled(link)) && open(link);
    },
  };
}
