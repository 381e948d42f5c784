import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-json';
import { LANGUAGES } from './src/features/language/languages.ts';

export default defineConfig({
  locales: Object.keys(LANGUAGES).filter((language) => language !== 'en'),
  catalogs: [
    { path: '<rootDir>/src/features/language/locales/{locale}', include: ['<rootDir>/src'] },
  ],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
});
