const STREETS = new Map([
  ['st', ['street']],
  ['str', ['strasse', 'straat']],
  ['rd', ['road']],
  ['ave', ['avenue']],
  ['av', ['avenue', 'avenida']],
  ['avda', ['avenida']],
  ['blvd', ['boulevard']],
  ['bd', ['boulevard']],
  ['ln', ['lane']],
  ['sq', ['square']],
  ['pl', ['place', 'platz', 'plaza']],
]);

/** Maps and people abbreviate these at the start of a name, and not always both at once. */
const FIRST_WORDS = new Map([
  ['st', ['saint', 'sankt', 'sint']],
  ['ste', ['sainte']],
  ['saint', ['st']],
  ['sankt', ['st']],
  ['ft', ['fort']],
  ['mt', ['mount']],
  ['c', ['calle', 'carrer']],
  // Polish streets are mapped without the word for street.
  ['ul', ['']],
  ['ulica', ['']],
]);

const MOST_MEANINGS = 3;

export const STREET_WORDS = new Set([...STREETS.values()].flat());

/** The key of the words as typed, then with their abbreviations written out. */
export function keysMeantBy(words: string[]): string[] {
  const meanings = words.map(meaningsOf);
  const writtenOut = Array.from({ length: MOST_MEANINGS }, (_, choice) =>
    meanings.map((each) => each[choice] ?? each[0]).join(''),
  );
  return [...new Set([words.join(''), ...writtenOut])];
}

function meaningsOf(word: string, at: number, words: string[]): string[] {
  if (/.str$/.test(word)) return [`${word}asse`, `${word}aat`];
  if (/.pl$/.test(word)) return [`${word}atz`, `${word}ein`];
  if (words.length === 1) return [word];
  return (at === 0 ? FIRST_WORDS.get(word) : undefined) ?? STREETS.get(word) ?? [word];
}
