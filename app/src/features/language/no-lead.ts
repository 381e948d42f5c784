import type { Availability } from '../tables/state.ts';
import { i18n } from './i18n.ts';

/** Why Nearest has no table to lead with. */
export function noLeadText(tables: Availability): string {
  return {
    loading: i18n.t('Loading tables…'),
    unavailable: i18n.t('The tables here are not on this device yet.'),
    ready: i18n.t('No reachable table within 50 km.'),
  }[tables];
}
