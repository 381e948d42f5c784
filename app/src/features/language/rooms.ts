import type { Colour, View } from '@changing-table/core/colour';
import type { Spot, Table } from '@changing-table/core/table';
import { i18n } from './i18n.ts';

const SPOTS: Record<Spot, () => string> = {
  female_toilet: () => i18n.t("Women's restroom"),
  male_toilet: () => i18n.t("Men's restroom"),
  unisex_toilet: () => i18n.t('Unisex/family restroom'),
  wheelchair_toilet: () => i18n.t('Accessible restroom'),
  dedicated_room: () => i18n.t('Separate changing room'),
  room: () => i18n.t('In a shared room'),
  sales_area: () => i18n.t('In the sales area'),
  outdoor: () => i18n.t('Outdoors'),
};

export function spotText(spot: Spot): string {
  return SPOTS[spot]();
}

/** Names every place in which there is a table. */
export function roomsText(table: Pick<Table, 'room' | 'spots' | 'roomInferred'>): string {
  if (table.roomInferred) return spotText(table.room === 'male' ? 'male_toilet' : 'female_toilet');
  return table.spots.map(spotText).join(' + ') || i18n.t('Room not recorded');
}

export function colourText(colour: Colour, view: View): string {
  if (colour === 'grey') return i18n.t('Room not recorded');
  if (view === 'dad') {
    return colour === 'green' ? i18n.t('Dads can reach it') : i18n.t('Dads cannot reach it');
  }
  return colour === 'green' ? i18n.t('Mums can reach it') : i18n.t('Mums cannot reach it');
}
