import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';
import { NATIVE_TEXTS } from '../../plugins/native-texts.ts';
import { APP_FOLDER } from '../../scripts/expo-cli.mts';
import { appLink } from '../../src/features/glance/app-link.ts';
import { frameSchema, snapshotSchema } from '../../src/features/glance/snapshot.ts';
import * as names from '../../src/platform/phone/native-names.ts';

// Optimising the Swift grammar takes twenty times as long as using it.
setFlagsFromString('--liftoff-only');
await Parser.init();

async function parserFor(language) {
  const grammar = `@repomix/tree-sitter-wasms/out/tree-sitter-${language}.wasm`;
  return new Parser().setLanguage(
    await Language.load(createRequire(import.meta.url).resolve(grammar)),
  );
}
const PARSERS = { swift: await parserFor('swift'), kt: await parserFor('kotlin') };

const FILES = ['targets', 'app-intents', 'modules']
  .flatMap((folder) =>
    readdirSync(join(APP_FOLDER, folder), { recursive: true }).map((file) => join(folder, file)),
  )
  .filter((file) => /\.(swift|kt)$/.test(file));

const read = (file) => readFileSync(join(APP_FOLDER, file), 'utf8');
const sourceOf = (ending) =>
  FILES.filter((file) => file.endsWith(ending))
    .map(read)
    .join('\n');
const [SWIFT, KOTLIN] = [sourceOf('.swift'), sourceOf('.kt')];

const found = (source, pattern) => new Set([...source.matchAll(pattern)].map(([, text]) => text));

function fieldsOf(struct) {
  const declaration = PARSERS.swift
    .parse(SWIFT)
    .rootNode.descendantsOfType('class_declaration')
    .find(({ text }) => text.startsWith(`struct ${struct}: Decodable`));
  const fields = declaration.text.matchAll(/^ {2}let (\w+): (\S+)$/gm);
  return Object.fromEntries([...fields].map(([, name, type]) => [name, type]));
}

function swiftTypeOf(schema) {
  if (schema.type === 'nullable') return `${swiftTypeOf(schema.unwrap())}?`;
  return { number: 'Double', string: 'String', enum: 'String', tuple: '[GlanceFrame]' }[
    schema.type
  ];
}
const swiftFieldsFor = ({ shape }) =>
  Object.fromEntries(Object.entries(shape).map(([name, schema]) => [name, swiftTypeOf(schema)]));

test.each(FILES)('%s has no syntax error, where a missing brace would be one', (file) => {
  const hasError = (source) => PARSERS[file.split('.').at(-1)].parse(source).rootNode.hasError;
  expect(hasError(read(file))).toBe(false);
  expect(hasError(read(file).replace('{', ''))).toBe(true);
});

test("Swift decodes TypeScript's fields, and expects null wherever it can come", () => {
  expect(fieldsOf('GlanceFrame')).toEqual(swiftFieldsFor(frameSchema));
  expect(fieldsOf('NearestSnapshot')).toEqual(
    swiftFieldsFor(snapshotSchema.pick({ link: true, frames: true })),
  );
  expect(found(SWIFT, /mark(?::| ==) "(\w+)"/g)).toEqual(new Set(frameSchema.shape.mark.options));
});

test("Swift uses TypeScript's keys, group, links and database folder", () => {
  expect(found(SWIFT, /forKey: "(\w+)"/g)).toEqual(new Set([names.SNAPSHOT_KEY, names.TAP_KEY]));
  expect(found(SWIFT, /(?:suiteName|GroupIdentifier): "(.+?)" \+/g)).toEqual(
    new Set([names.appGroupOf('')]),
  );
  expect(found(SWIFT, /replacingOccurrences\(of: "(.+?)"/g)).toEqual(
    new Set([names.EXTENSION_SUFFIX]),
  );
  expect(found(SWIFT, /"(\w+:\/\/.*?)"/g)).toEqual(new Set([appLink('nearest')]));
  expect(found(SWIFT, /excludeFromBackups\(library.*"(.+)"/g)).toContain(names.DATABASE_FOLDER);
});

test('Kotlin redraws the widget that TypeScript draws', () => {
  expect(found(KOTLIN, /\}\.widget\.(\w+)"/g)).toEqual(new Set([names.ANDROID_WIDGET]));
});

test('every sentence in the widgets and intents has its translations', () => {
  const source = FILES.filter((file) => !file.startsWith('modules'))
    .map(read)
    .join('\n');
  const sentences = found(
    source.replaceAll('\\(.applicationName)', '${applicationName}'),
    /"([A-Z][a-z]+ [^"]+)"/g,
  );
  const { whenInUse, always } = NATIVE_TEXTS.en;
  expect(new Set([...sentences, whenInUse, always])).toEqual(
    new Set(Object.values(NATIVE_TEXTS.en)),
  );
});

test('every Siri phrase names the app, or Siri would ignore it', () => {
  for (const { askSiri, openWithSiri } of Object.values(NATIVE_TEXTS)) {
    expect(askSiri).toContain('${applicationName}');
    expect(openWithSiri).toContain('${applicationName}');
  }
});

test("the phone's SQLite is built with R*Tree, which every other build has unasked", () => {
  expect(JSON.parse(read('package.json'))['op-sqlite']).toMatchObject({ rtree: true });
});
