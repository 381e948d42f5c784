import type { Links } from '../../services.ts';

export const links: Links = {
  // A page cannot tell which apps are installed.
  canOpen: async (url) => /^https?:/.test(url),

  async open(url) {
    const anchor = document.createElement('a');
    Object.assign(anchor, { href: url, target: '_blank', rel: 'noreferrer' }).click();
  },

  async share(link) {
    try {
      await navigator.share(link);
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
      // Many desktop browsers have no share sheet.
      await navigator.clipboard.writeText(link.url);
      return 'copied';
    }
  },

  incoming: null,
};
