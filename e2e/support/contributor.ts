import { expect, type Page } from '@playwright/test';

export const ROOM_QUESTION = 'Which room is the changing table in?';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** From the Sign-in sheet, through the provider's page and back. */
export async function authorise(page: Page) {
  await button(page, 'Continue to OpenStreetMap').click();
  await button(page, 'Authorize').click();
}

/** Signs in from Settings, and leaves the user on the Map. */
export async function signIn(page: Page) {
  await page.goto('/mine');
  await button(page, 'Settings').click();
  await button(page, 'Sign in').click();
  await authorise(page);
  await expect(button(page, 'Sign out')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
}

/** The four taps from a grey pin to its answer, and one to close the detail. */
export async function answerRoom(page: Page, place: string, room: string) {
  await button(page, `${place}, Room not recorded`).click();
  await button(page, 'Answer room').click();
  await choose(page, room);
  await button(page, 'Submit').click();
  await closeSheet(page, place);
}

export function closeSheet(page: Page, name: string) {
  return page
    .getByRole('dialog', { name, exact: true })
    .getByRole('button', { name: 'Close' })
    .click();
}

/** Opens Mine, and gives the rows of the answers about a place, newest first. */
export async function answersAbout(page: Page, place: string) {
  await page.getByRole('tab', { name: 'Mine' }).click();
  return page.getByRole('listitem').filter({ hasText: place });
}
