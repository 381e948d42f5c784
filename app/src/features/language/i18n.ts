import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

export { i18n };

i18n.setMessagesCompiler(compileMessage);

export function activateLanguage(locale: string): void {
  i18n.loadAndActivate({ locale, messages: {} });
}
