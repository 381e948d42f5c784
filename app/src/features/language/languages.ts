import de from './locales/de.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';

/** A message's id is its English text, so English needs no catalogue. */
export const LANGUAGES = {
  en: { name: 'English', messages: {} },
  de: { name: 'Deutsch', messages: de },
  fr: { name: 'Français', messages: fr },
  es: { name: 'Español', messages: es },
  it: { name: 'Italiano', messages: it },
  nl: { name: 'Nederlands', messages: nl },
  pl: { name: 'Polski', messages: pl },
  ja: { name: '日本語', messages: ja },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(code: string | null | undefined): code is Language {
  return Object.hasOwn(LANGUAGES, code ?? '');
}
