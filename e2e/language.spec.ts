import { expect, test } from './support/fixtures.ts';
import { north, table } from './support/places.ts';

test.use({ locale: 'en-US' });

test('the language and units settings take effect at once, and survive a restart', async ({
  page,
  start,
}) => {
  await start([table(1, north(1200), 'unisex_toilet')]);
  await page.goto('/nearest');
  await expect(page.getByText('1.2 km')).toBeVisible();

  await page.getByRole('tab', { name: 'Mine' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: "Use the device's units" }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Zurück' }).click();
  await page.getByRole('tab', { name: 'In der Nähe' }).click();
  const lead = page.getByRole('button', { name: '0,7 mi nördlich Öffentliche Toilette' });
  await expect(lead).toBeVisible();

  await page.reload();
  await expect(lead).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
