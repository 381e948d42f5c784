import type { Table } from '@changing-table/core/table';
import { i18n } from './i18n.ts';

const KINDS: Record<string, () => string> = {
  'amenity=toilets': () => i18n.t('Public toilets'),
  'amenity=cafe': () => i18n.t('Café'),
  'amenity=ice_cream': () => i18n.t('Ice cream parlour'),
  'amenity=restaurant': () => i18n.t('Restaurant'),
  'amenity=fast_food': () => i18n.t('Fast food'),
  'amenity=food_court': () => i18n.t('Food court'),
  'amenity=pub': () => i18n.t('Pub'),
  'amenity=bar': () => i18n.t('Bar'),
  'amenity=biergarten': () => i18n.t('Beer garden'),
  'amenity=library': () => i18n.t('Library'),
  'amenity=community_centre': () => i18n.t('Community centre'),
  'amenity=townhall': () => i18n.t('Town hall'),
  'amenity=place_of_worship': () => i18n.t('Place of worship'),
  'amenity=cinema': () => i18n.t('Cinema'),
  'amenity=theatre': () => i18n.t('Theatre'),
  'amenity=fuel': () => i18n.t('Petrol station'),
  'amenity=pharmacy': () => i18n.t('Pharmacy'),
  'amenity=hospital': () => i18n.t('Hospital'),
  'amenity=clinic': () => i18n.t('Medical practice'),
  'amenity=doctors': () => i18n.t('Medical practice'),
  'amenity=bus_station': () => i18n.t('Station'),
  'shop=mall': () => i18n.t('Shopping centre'),
  'shop=department_store': () => i18n.t('Department store'),
  'shop=supermarket': () => i18n.t('Supermarket'),
  'shop=chemist': () => i18n.t('Chemist'),
  'shop=bakery': () => i18n.t('Bakery'),
  'tourism=museum': () => i18n.t('Museum'),
  'tourism=hotel': () => i18n.t('Hotel'),
  'tourism=zoo': () => i18n.t('Zoo'),
  'tourism=camp_site': () => i18n.t('Campsite'),
  'leisure=playground': () => i18n.t('Playground'),
  'leisure=sports_centre': () => i18n.t('Sports centre'),
  'leisure=swimming_pool': () => i18n.t('Swimming pool'),
  'leisure=water_park': () => i18n.t('Swimming pool'),
  'highway=services': () => i18n.t('Rest area'),
  'highway=rest_area': () => i18n.t('Rest area'),
  shop: () => i18n.t('Shop'),
  healthcare: () => i18n.t('Medical practice'),
  railway: () => i18n.t('Station'),
  public_transport: () => i18n.t('Station'),
  aeroway: () => i18n.t('Airport'),
};

export function kindText(kind: Table['kind']): string | null {
  if (!kind) return null;
  return (KINDS[kind] ?? KINDS[kind.replace(/=.*/s, '')])?.() ?? null;
}

/** Most tables have no name, so the kind of place stands in. */
export function titleOf({ name, kind }: Pick<Table, 'name' | 'kind'>): string {
  return name ?? kindText(kind) ?? i18n.t('Changing table');
}
