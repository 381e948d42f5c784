import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyOf, spellingsOf } from '../../src/search/text.ts';

test.each([
  ['Sendlinger Straße', 'SENDLINGERSTRASSE'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Đà Nẵng', 'da nang'],
  ['St. John’s', "st john's"],
  ['Βόλος', 'ΒΟΛΟΣ'],
  ['ベルリン', 'ﾍﾞﾙﾘﾝ'],
  ['Tokyo', 'Ｔｏｋｙｏ'],
])('%s may be typed as %s', (name, typed) => expect(keyOf(typed)).toBe(keyOf(name)));

test('marks that make another letter are kept', () => {
  expect(keyOf('パリ')).not.toBe(keyOf('バリ'));
  expect(keyOf('서울')).toBe('서울');
});

test('an umlaut may be spelled out, however it was encoded', () => {
  expect(spellingsOf('Mu\u0308nchen').map(keyOf)).toEqual(['munchen', 'muenchen']);
  expect(spellingsOf('Århus').map(keyOf)).toEqual(['arhus', 'aarhus']);
});

test('a key holds nothing but letters and digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => /^[\p{L}\p{N}\p{M}]*$/u.test(keyOf(text))),
  );
});
