import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Services, Stop } from '../../services.ts';
import type { Settings, SettingsFeature } from '../settings/settings.ts';
import { activateLanguage } from './i18n.ts';
import { isLanguage } from './languages.ts';
import type { Units } from './measures.ts';

export type LanguageFeature = ReturnType<typeof createLanguage>;

/** Keeps the active language in step with the setting and the device. */
export function createLanguage(
  { locale, lifecycle }: Pick<Services, 'locale' | 'lifecycle'>,
  settings: Pick<SettingsFeature, 'store'>,
) {
  const activate = () => activateFor(locale(), settings.store.getState());
  const store = createStore(activate);

  function follow() {
    const active = activate();
    if (!shallow(active, store.getState())) store.setState(active);
  }
  settings.store.subscribe(follow);

  return { store, start: (): Stop => lifecycle.onChange(follow) };
}

export function activateFor(
  device: ReturnType<Services['locale']>,
  chosen: Pick<Settings, 'language' | 'deviceUnits'>,
) {
  const codeOf = (tag: string) => tag.split('-')[0];
  const language = [chosen.language, ...device.languageTags.map(codeOf)].find(isLanguage) ?? 'en';
  const regional = device.languageTags.find((tag) =>
    new RegExp(`^${language}-[A-Z]{2}$`).test(tag),
  );
  const units: Units = chosen.deviceUnits && !device.usesMetric ? 'imperial' : 'metric';
  activateLanguage(language, regional);
  return { language, units };
}
