import type { Links } from '../../services.ts';

export const links: Links = {
  // A page cannot tell which apps are installed.
  canOpen: async (url) => /^https?:/.test(url),

  async open(url) {
    // A link, unlike `window.open`, is handed to an installed app that claims its address.
    const anchor = document.body.appendChild(document.createElement('a'));
    Object.assign(anchor, { href: url, target: '_blank', rel: 'noreferrer' }).click();
    anchor.remove();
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
