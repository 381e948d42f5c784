import type { Outage } from '../tables/outage.ts';
import { i18n } from './i18n.ts';

const CAUSES: Record<Outage, () => string> = {
  unreachable: () => i18n.t('There is no connection to the server.'),
  timeout: () => i18n.t('The server did not answer in time.'),
  busy: () => i18n.t('The server is busy.'),
  refused: () => i18n.t('The server cannot answer at the moment.'),
  intercepted: () => i18n.t('This Wi-Fi network wants you to sign in first.'),
  cutShort: () => i18n.t('The download broke off.'),
  tooLarge: () => i18n.t('The download is too large.'),
  unreadable: () => i18n.t('The download was damaged.'),
  newerFormat: () => i18n.t('Update the app to get new data.'),
  diskFull: () => i18n.t('This device’s storage is full.'),
  storage: () => i18n.t('This device could not store the data.'),
};

export function outageText(outage: Outage): string {
  return CAUSES[outage]();
}
