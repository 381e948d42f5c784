import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.ts';
import { clippedTexts, enlargeText } from './support/layout.ts';
import { tour } from './support/tour.ts';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 900_000 });

/** With PICTURES set to a folder, leaves a picture of each screen there to look at. */
async function keepPicture(page, variant, screen) {
  if (!process.env.PICTURES) return;
  await page.waitForTimeout(500);
  await page.screenshot({ path: `${process.env.PICTURES}/${variant}/${screen}.png` });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no WCAG 2.2 AA violation on any screen in the ${colorScheme} theme`, async ({
    page,
    start,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, start, 'en', async (screen) => {
      await keepPicture(page, colorScheme, screen);
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_22_AA)
        .setLegacyMode()
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(found, screen).toEqual([]);
    });
  });
}

for (const { variant, language, width, height, largeText } of [
  { variant: 'German at 320 px', language: 'de', width: 320, height: 568 },
  { variant: 'Japanese at 320 px', language: 'ja', width: 320, height: 568 },
  { variant: 'English at 1280 px', language: 'en', width: 1280, height: 800 },
  { variant: 'English at 200%', language: 'en', width: 390, height: 800, largeText: true },
] as const) {
  test.describe(variant, () => {
    test.use({ locale: language, viewport: { width, height } });

    test('no text is clipped on any screen', async ({ page, start }) => {
      if (largeText) await enlargeText(page);
      await tour(page, start, language, async (screen) => {
        await keepPicture(page, variant, screen);
        expect.soft(await clippedTexts(page), screen).toEqual([]);
      });
    });
  });
}
