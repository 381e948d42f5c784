import { directionOf } from '@changing-table/core/geo';
import { i18n } from './i18n.ts';

export type Units = 'metric' | 'imperial';

const FOOT_M = 0.3048;
const FEET_IN_A_MILE = 5280;

const tenths = (value: number) =>
  i18n.number(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Rounds before choosing the unit, so that 999.6 m is "1.0 km" and never "1000 m". */
export function distanceText(distanceM: number, units: Units): string {
  if (units === 'imperial') {
    const feet = Math.round(distanceM / FOOT_M);
    return feet < 1000
      ? i18n.t('{feet} ft', { feet })
      : i18n.t('{miles} mi', { miles: tenths(feet / FEET_IN_A_MILE) });
  }
  const metres = Math.round(distanceM);
  return metres < 1000
    ? i18n.t('{metres} m', { metres })
    : i18n.t('{kilometres} km', { kilometres: tenths(metres / 1000) });
}

export function directionText(bearing: number): string {
  return {
    n: i18n.t('north'),
    ne: i18n.t('north-east'),
    e: i18n.t('east'),
    se: i18n.t('south-east'),
    s: i18n.t('south'),
    sw: i18n.t('south-west'),
    w: i18n.t('west'),
    nw: i18n.t('north-west'),
  }[directionOf(bearing)];
}

export function sizeText(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? i18n.t('{kilobytes} kB', { kilobytes })
    : i18n.t('{megabytes} MB', { megabytes: tenths(kilobytes / 1000) });
}
