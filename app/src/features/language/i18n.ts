import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { LANGUAGES, type Language } from './languages.ts';

export { i18n };

// Each message is compiled when first shown, so that opening the app pays for none of the rest.
const compiled = new Map<string, ReturnType<typeof compileMessage>>();
i18n.setMessagesCompiler((message) => {
  const tokens = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, tokens);
  return tokens;
});

/** `formats` is the language tag, such as `en-GB`, whose dates and numbers are used. */
export function activateLanguage(language: Language, formats: string = language): void {
  i18n.loadAndActivate({
    locale: language,
    locales: [formats],
    messages: LANGUAGES[language].messages,
  });
}

// Until the settings have been read, and for the screen that says they could not be.
activateLanguage('en');
