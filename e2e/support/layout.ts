import type { Page } from '@playwright/test';

/** Each text that runs out of the window or its own box. The chips and the map scroll sideways. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[dir=auto]:not([aria-hidden=true] *, input, [role=group] *, .maplibregl-map *)',
      ),
    ]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );
}

/**
 * A browser zooms everything, but a phone at 200% enlarges only the text: large text by half, the
 * small print that opts out not at all, and the rest to double.
 */
export async function enlargeText(page: Page) {
  await page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1', 'fontScale:2');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.addInitScript(() => {
    const enlarged = (px: number) => (px < 12 ? px : px > 20 ? 1.5 * px : 2 * px);
    // oxlint-disable-next-line typescript/unbound-method
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const larger = rule
        .replace(/(?<=font-size:)\d+(?=px)/, (px) => `${enlarged(Number(px))}`)
        .replace(/(?<=line-height:)\d+(?=px)/, (px) => `${2 * Number(px)}`);
      return insertRule.call(this, larger, index);
    };
  });
}
