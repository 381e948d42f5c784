/** What Node has and Hermes lacks. Without it, a library that needs any of it fails here too. */
const LACKING: [owner: object, names: string[]][] = [
  [globalThis, ['crypto', 'Temporal', 'WebAssembly']],
  [Array.prototype, ['toSorted']],
  // Missing or wrong on iOS.
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatToParts']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [owner, names] of LACKING) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
