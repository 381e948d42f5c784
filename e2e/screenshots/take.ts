import { fileURLToPath } from 'node:url';
import { setClock } from '../support/clock.ts';
import { authorise, button, choose } from '../support/contributor.ts';
import { expect, test } from '../support/fixtures.ts';
import { startSample } from '../support/sample.ts';

/** Nothing on the page says when the map has drawn its last label. */
const DRAWING_MS = 4000;

test("takes the README's pictures of the generated sample", async ({ page, start }) => {
  async function take(name: string) {
    await page.waitForTimeout(DRAWING_MS);
    const path = fileURLToPath(new URL(`../../docs/pictures/${name}.png`, import.meta.url));
    await page.screenshot({ path });
  }

  await startSample(start, page, 'generated');
  await setClock(page, '2027-01-07T11:00:00Z');
  await page.goto('/');
  await expect(button(page, 'Route')).toBeVisible();
  await expect(page.getByText('© OpenMapTiles')).toBeVisible();
  await take('map');

  await page.getByRole('tab', { name: 'Nearest' }).click();
  await take('nearest');

  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, /, Room not recorded$/)
    .first()
    .dispatchEvent('click');
  await take('detail');

  await button(page, 'Answer room').click();
  await authorise(page);
  await choose(page, "Men's restroom");
  await take('answer');
});
