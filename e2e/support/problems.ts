import type { BrowserContext } from '@playwright/test';

const LOOPBACK = /^(127\.0\.0\.1|.+\.localhost|)$/;
/** Chromium's own line for any refused or failed request. The app is tested on what it does next. */
const FAILED_REQUEST = /^Failed to load resource/;
const OWN_FILE = /\/(_expo|assets|icons|workers)\//;

/** Collects what no test may cause: outside requests, page errors and console errors. */
export function watchForProblems(context: BrowserContext, problems: string[]): void {
  context.on('request', (request) => {
    const url = request.url();
    if (!LOOPBACK.test(new URL(url).hostname)) problems.push(`Outside request: ${url}`);
  });
  context.on('response', (reply) => {
    const url = reply.url();
    if (reply.status() === 404 && OWN_FILE.test(url)) problems.push(`Missing file: ${url}`);
  });
  context.on('weberror', (event) => {
    const { message, stack } = event.error();
    problems.push(`Page error: ${message}\n${stack}`);
  });
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && !FAILED_REQUEST.test(text)) {
      problems.push(`Console error: ${text}`);
    }
  });
}

/** Notes each link that would open in a new tab, and keeps it from opening. */
export async function catchLinks(context: BrowserContext, links: string[]): Promise<void> {
  await context.exposeFunction('noteLink', (url: string) => links.push(url));
  await context.addInitScript(() => {
    addEventListener('click', (event) => {
      const link = (event.target as Element).closest<HTMLAnchorElement>('a[target="_blank"]');
      if (!link) return;
      event.preventDefault();
      void (window as any).noteLink(link.href);
    });
  });
}
