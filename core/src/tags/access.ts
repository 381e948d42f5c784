import type { Tags } from '../osm.ts';
import type { Spot, Table } from '../table.ts';
import { firstText, listOf, wordOf } from './words.ts';

/** The most specific comes first. */
const RULE_KEYS = ['changing_table:access', 'toilets:access', 'access'];
const CENTRAL_KEYS = ['toilets:centralkey', 'centralkey'];
export const ACCESS_KEYS = [...RULE_KEYS, ...CENTRAL_KEYS, 'locked'];

const ANYONE = ['yes', 'public', 'permissive', 'designated', 'unknown'];
const LOCKS = ['key', 'centralkey', 'permit'];
/** Groups that a passer-by cannot join at the door. */
const INSIDERS = ['employees', 'staff', 'members', 'students', 'residents'];
/** Any other word sets a condition, as `customers`, `guests` and `travelers` do. */
const KNOWN_RULES = [...ANYONE, ...LOCKS, ...INSIDERS, 'private', 'no'];

/** Who gets in, or null where the public does not. */
export function readAccess(
  tags: Tags,
  spots: Spot[],
): Pick<Table, 'lock' | 'customersOnly'> | null {
  const mostSpecific = (keys: string[]) => firstText(...keys.map((key) => tags[key])) ?? '';
  const rules = listOf(mostSpecific(RULE_KEYS)).map(wordOf);
  const says = (...words: string[]) => words.some((word) => rules.includes(word));
  const centralKey = !['', 'no', 'none'].includes(wordOf(mostSpecific(CENTRAL_KEYS)));

  const forInsiders = rules.length > 0 && rules.every((rule) => INSIDERS.includes(rule));
  const shut = says('private', 'no') || forInsiders;
  if (shut && !centralKey) return null;

  // On open toilets the key may lock only the accessible cubicle. It is in a parent's way when
  // the other tables, if any, are all in the toilets of one sex.
  const elsewhere = spots.filter((spot) => spot !== 'wheelchair_toilet');
  const needsCubicle =
    spots.includes('wheelchair_toilet') &&
    elsewhere.length <= 1 &&
    elsewhere.every((spot) => spot === 'female_toilet' || spot === 'male_toilet');

  const needsKey = says('key') || wordOf(tags.locked) === 'yes';
  const customersOnly = rules.some((rule) => !KNOWN_RULES.includes(rule));
  if (says('permit')) return { lock: 'permit', customersOnly };
  if (says('centralkey') || (centralKey && (shut || needsCubicle || needsKey))) {
    return { lock: 'centralKey', customersOnly };
  }
  return { lock: needsKey ? 'key' : null, customersOnly };
}
