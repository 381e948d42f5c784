import type { Page } from '@playwright/test';

/** Each text on show that runs off the side of the window, or out of its own box. */
export function clippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true] *, input, .maplibregl-map *)')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );
}

/** Does what a phone's largest ordinary text setting does: doubles the text, and nothing else. */
export function doubleTextSize(page: Page) {
  return page.addInitScript(() => {
    // oxlint-disable-next-line typescript/unbound-method
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const doubled = rule.replace(
        /(?<=(font-size|line-height):)\d+(?=px)/,
        (px) => `${2 * Number(px)}`,
      );
      return insertRule.call(this, doubled, index);
    };
  });
}
