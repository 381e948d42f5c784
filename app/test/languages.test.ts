import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { afterEach, describe, expect, test } from 'vitest';
import { activateLanguage } from '../src/features/language/i18n.ts';
import { activateFor } from '../src/features/language/language.ts';
import { LANGUAGES } from '../src/features/language/languages.ts';
import { distanceText } from '../src/features/language/measures.ts';
import { agoText, dayText } from '../src/features/language/times.ts';

const config = getConfig({ cwd: `${import.meta.dirname}/..` });
const [catalogue] = await getCatalogs(config);
const inSource = Object.keys(await catalogue.collect()).sort();

/** Every placeholder of a message, those inside its plural forms too. */
function placeholdersOf(tokens) {
  return tokens.filter(Array.isArray).flatMap(([name, type, forms]) => [
    { name, forms: type === 'plural' ? Object.keys(forms) : null },
    ...Object.values(forms ?? {})
      .filter(Array.isArray)
      .flatMap(placeholdersOf),
  ]);
}
const namesIn = (message) =>
  new Set(placeholdersOf(compileMessageOrThrow(message)).map(({ name }) => name));

afterEach(() => activateLanguage('en'));

describe.each(config.locales)('the %s catalogue', (language) => {
  const translations = Object.entries(LANGUAGES[language].messages).filter(([, text]) => text);

  test('translates each message in the source, and no other', () => {
    expect(translations.map(([id]) => id).sort()).toEqual(inSource);
  });

  test('keeps every placeholder and has every plural form', () => {
    // French, Spanish and Italian have one more form, for millions, which `other` covers.
    const rules = new Intl.PluralRules(language);
    const needed = [...new Set([0, 1, 2, 5, 22].map((count) => rules.select(count))), 'other'];
    for (const [id, text] of translations) {
      expect(namesIn(text), text).toEqual(namesIn(id));
      for (const { forms } of placeholdersOf(compileMessageOrThrow(text))) {
        if (forms) expect(forms, text).toEqual(expect.arrayContaining(needed));
      }
    }
  });
});

test.each([
  [['sv-SE', 'de-AT', 'en'], null, 'de'],
  [['sv-SE'], null, 'en'],
  [['de-DE'], 'ja', 'ja'],
  [['fr'], 'constructor', 'fr'],
])('a device in %j with the setting %s speaks %s', (languageTags, language, expected) => {
  expect(activateFor({ languageTags, usesMetric: true }, { language }).language).toBe(expected);
});

test('distances are metric everywhere, unless the user asks for the units of the device', () => {
  const device = { languageTags: ['en-US'], usesMetric: false };
  expect(activateFor(device, { deviceUnits: false }).units).toBe('metric');
  expect(activateFor(device, { deviceUnits: true }).units).toBe('imperial');
});

test('decimal marks, dates and plurals follow the language', () => {
  activateLanguage('pl');
  expect(distanceText(1200, 'metric')).toBe('1,2 km');
  expect(dayText('2026-05-01T00:00:00Z')).toBe('1 maj 2026');
  expect([1, 2, 5].map((hours) => agoText(0, hours * 3_600_000))).toEqual([
    '1 godzinę temu',
    '2 godziny temu',
    '5 godzin temu',
  ]);
});
