import { loadSample } from '@changing-table/dev/sample/load-sample';
import { expect, type Locator, type Page } from '@playwright/test';
import { activateLanguage, i18n } from './from-app.ts';
import type { Language } from '../../app/src/features/language/languages.ts';
import { east, north, place, table } from './places.ts';
import type { startProduct } from './product.ts';

const CAFE = {
  amenity: 'cafe',
  name: 'Café Linde',
  'addr:street': 'Rathausstraße',
  opening_hours: '24/7',
  'toilets:access': 'customers',
  wheelchair: 'limited',
  highchair: 'yes',
};

const PLACES = [
  table(1, north(300), 'female_toilet;male_toilet', CAFE),
  table(2, east(120), null, { name: 'Old Market', level: '-1', fee: '0.50 €' }),
  table(3, east(-150), 'female_toilet'),
  table(4, north(-220), 'wheelchair_toilet', { centralkey: 'eurokey' }),
  table(5, east(1200), 'dedicated_room', {
    name: 'Kinder- und Jugendbibliothek am Alten Wasserturm',
    level: '3',
  }),
  table(6, north(140), null, { level: '1' }),
  table(7, north(140), null, { level: '2' }),
  place(8, east(10), { amenity: 'cafe', name: 'Kaffeehaus Nord' }),
];

/** Goes through every screen and sheet as a user would, and stops at each. */
export async function tour(
  page: Page,
  start: typeof startProduct,
  language: Language,
  inspect: (screen: string) => Promise<void>,
) {
  activateLanguage(language);
  const find = (role: Parameters<Page['getByRole']>[0], message: string, values = {}) =>
    page.getByRole(role, { name: i18n._(message, values), exact: true }).last();
  const button = (message: string, values = {}) => find('button', message, values);
  const row = (message: string) => page.getByRole('button', { name: i18n._(message) }).last();
  const text = (message: string) => page.getByText(i18n._(message), { exact: true }).last();
  const press = (message: string, values = {}) => button(message, values).press('Enter');
  const open = (tab: string) => find('tab', tab).click();
  async function stop(screen: string, landmark: Locator) {
    await expect(landmark).toBeVisible();
    await inspect(screen);
  }
  async function leave(title: string) {
    await page.keyboard.press('Escape');
    await expect(find('heading', title)).toBeHidden();
  }

  const { basemap } = await loadSample('generated');
  const { osm } = await start(PLACES, { BASEMAP: basemap });
  await page.goto('/');

  await expect(button('Route')).toBeVisible();
  await stop('map', row('Old Market'));
  await press('{count, plural, one {# table on this spot} other {# tables on this spot}}', {
    count: 2,
  });
  await stop('same-spot', page.getByRole('dialog'));
  await press('Close');

  await open('Nearest');
  await stop('nearest', button('No luck here'));
  await press('Route');
  await stop('route', button('Waze'));
  await leave('Route with');
  await press('No luck here');
  await stop('no-luck', button('Report what was wrong'));
  await press('Undo');

  await open('Mine');
  await stop('mine-empty', text('No answers yet'));
  await open('Map');
  await row('Old Market').press('Enter');
  await stop('detail-grey', button('Answer room'));
  await press('Answer room');
  await stop('sign-in', button('Continue to OpenStreetMap'));
  await press('Continue to OpenStreetMap');
  await press('Authorize');
  await find('radio', "Men's restroom").click();
  await stop('answer-room', button('Submit'));
  await press('Submit');
  await stop('answered', text('Dads can reach it'));
  await press('Save');
  await press('Answer wheelchair');
  await press('What does “limited” mean?');
  await find('radio', 'Yes').click();
  await stop('answer-wheelchair', button('Submit'));
  await expect.poll(() => osm.history.latest('node/2')?.version).toBe(2);
  osm.faults.inject(/PUT .*node\/2/, { status: 400, body: 'Cannot parse valid node' });
  await press('Submit');
  await expect(find('dialog', 'Old Market')).toBeVisible();
  await leave('Old Market');

  await press('Show my location');
  await row('Café Linde').press('Enter');
  await stop('detail', text('Open now'));
  await press('Something changed?');
  await find('radio', 'Not here any more').click();
  await stop('changed', button('Continue'));
  await press('Continue');
  await stop('gone', find('radio', "Couldn't check"));
  await leave('Could you check all of those rooms?');
  await press('Something changed?');
  await find('radio', 'Also in another room').click();
  await press('Continue');
  await stop('another-room', find('radio', 'Accessible restroom'));
  await leave('Which other room has a changing table?');
  await leave('Café Linde');

  await press('Show my location');
  await press('Add a place');
  await press('Move the marker to me');
  await stop('add-position', button('Use this position'));
  await press('Use this position');
  await stop('add-venue', row('Kaffeehaus Nord'));
  await press('Back');
  osm.faults.inject(/GET .*map\.json/, { status: 503 });
  await press('Use this position');
  await stop('add-venue-offline', text('The places here could not be loaded.'));
  await press('Add a new place');
  await find('radio', 'Café').press('Space');
  await stop('add-details', find('textbox', 'Name (optional)'));
  await find('radio', 'Separate changing room').press('Space');
  await press('Save');
  await expect(find('dialog', 'Café')).toBeVisible();
  await expect(
    page.getByText(i18n._('Your answer about {place} was not sent', { place: i18n._('Café') }), {
      exact: true,
    }),
  ).toBeVisible();
  await leave('Café');

  await open('Search');
  await stop('search-empty', page.getByRole('searchbox'));
  await page.getByRole('searchbox').fill('Ber');
  await stop('search', row('Berlin'));
  await page
    .getByRole('button', { name: i18n._('Download: {place}', { place: 'Berlin' }) })
    .press('Enter');
  await stop('city', button('Download'));
  await press('Download');
  await stop('city-saved', button('Show on the map'));
  await press('Close');

  await open('Mine');
  await expect(button('Retry')).toBeVisible();
  await stop('mine', button('Decide'));
  await press('Decide');
  await stop('lookalikes', find('radio', 'No, add it as a new place'));
  await leave('Is it one of these places?');
  await press('Delete {name}', { name: 'Berlin' });
  await stop('confirm', button('Keep'));
  await press('Keep');
  await row('Old Market').press('Enter');
  await stop('saved-place', button('Rename'));
  await press('Rename');
  await stop('rename', find('textbox', 'Name'));
  await press('Back');

  await press('Settings');
  await stop('settings', button('Sign out'));
  for (const title of ['Navigation app', 'Language', 'Privacy', 'Credits']) {
    await row(title).press('Enter');
    await stop(title.toLowerCase().replace(' ', '-'), find('heading', title));
    await leave(title);
  }
  await leave('Settings');

  await page.context().clearPermissions();
  await open('Nearest');
  await stop('nearest-no-location', button('Enable location'));
  await open('Map');
  await stop('map-no-location', button('Enable location'));
}
