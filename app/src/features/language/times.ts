import { i18n } from './i18n.ts';

/** The world copy keeps whole UTC days, which the device's zone would shift by one. */
export function dayText(time: string): string {
  return i18n.date(time, { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' });
}

export function agoText(time: string | number, now: number): string {
  const minutes = Math.floor((now - new Date(time).getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('just now');
  if (hours < 1) return i18n.t('{minutes} min ago', { minutes });
  if (days < 1) return i18n.t('{hours, plural, one {# hour ago} other {# hours ago}}', { hours });
  return i18n.t('{days, plural, one {# day ago} other {# days ago}}', { days });
}
