export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** How these are typed on a keyboard that lacks them. */
const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Characters as people count them: an emoji or a rare kanji is one, not two. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Lower-case words without accents or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // Accents and apostrophes only: other scripts' marks, as in ガ or की, make another letter.
      .replace(/[\u0300-\u036f\u02b9-\u02bf'’‘`]/g, '')
      .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .normalize('NFC')
      .match(/[\p{L}\p{N}\p{M}]+/gu) ?? []
  );
}

/** What names are compared by. It has no spaces, since "Sendlingerstraße" is typed both ways. */
export function keyOf(text: string): string {
  return wordsOf(text).join('');
}

/** "München" and "Muenchen". */
export function spellingsOf(name: string): string[] {
  const lower = name.normalize('NFC').toLowerCase();
  const spelledOut = lower.replace(/[äöüøå]/g, (letter) => SPELLED_OUT[letter] ?? letter);
  return spelledOut === lower ? [name] : [name, spelledOut];
}
