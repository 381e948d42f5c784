import {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inEachLanguage, NATIVE_TEXTS, type NativeTexts } from './native-texts.ts';

type Name = keyof NativeTexts;

const { en } = NATIVE_TEXTS;
const IN_SWIFT: Name[] = ['name', 'description', 'open', 'firstLaunch'];

/** Swift looks a text up by its English wording. */
const byEnglish = (texts: NativeTexts, names: Name[]) =>
  Object.fromEntries(names.map((name) => [en[name], texts[name]]));

const androidStrings = ({ name, description }: NativeTexts) => ({
  nearest_name: name,
  nearest_description: description,
});

export const withNativeTexts: ConfigPlugin = (config) => {
  config.locales = inEachLanguage((texts) => ({
    android: androidStrings(texts),
    ios: {
      NSLocationWhenInUseUsageDescription: texts.whenInUse,
      NSLocationAlwaysAndWhenInUseUsageDescription: texts.always,
      'Localizable.strings': byEnglish(texts, IN_SWIFT),
    },
  }));
  return withPlugins(config, [withAndroidDefaults, withSiriPhrases, withExtensionCatalogue]);
};

const withAndroidDefaults: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(androidStrings(en)).map(([name, _]) => ({ $: { name }, _ }));
    AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const { platformProjectRoot, projectName = '' } = mod.modRequest;
    await IOSConfig.Locales.writeStringsFile({
      fileName: 'AppShortcuts.strings',
      localesMap: inEachLanguage((texts) => byEnglish(texts, ['askSiri', 'openWithSiri'])),
      supportingDirectory: join(platformProjectRoot, projectName, 'Supporting'),
      projectName,
      project: mod.modResults,
    });
    return mod;
  });

const withExtensionCatalogue: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const entries = IN_SWIFT.map((name) => {
        const unit = (texts: NativeTexts) => ({ state: 'translated', value: texts[name] });
        return [
          en[name],
          { localizations: inEachLanguage((texts) => ({ stringUnit: unit(texts) })) },
        ];
      });
      await writeFile(
        join(mod.modRequest.projectRoot, 'targets/glance/Localizable.xcstrings'),
        JSON.stringify({
          version: '1.0',
          sourceLanguage: 'en',
          strings: Object.fromEntries(entries),
        }),
      );
      return mod;
    },
  ]);
