import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdit, changeOf, completed, fits, reversed } from '../../src/edits/edit.ts';

const anyKey = fc.constantFrom('changing_table', 'wheelchair', 'name', 'diaper');
const anyValue = fc.constantFrom('yes', 'no', '');
const anyTags = fc.dictionary(anyKey, anyValue);
const anyChanges = fc.dictionary(anyKey, fc.option(anyValue));

test('the reverse of any change fits its result, and restores the tags', () => {
  fc.assert(
    fc.property(anyTags, anyChanges, (tags, set) => {
      const edit = completed({ action: 'change', seen: {}, set }, tags);
      const changed = applyEdit(edit, tags);
      expect(fits(reversed(edit), changed)).toBe(true);
      expect(applyEdit(reversed(edit), changed)).toEqual(tags);
    }),
  );
});

test('a change fits exactly when its own keys and the table are as it saw them', () => {
  fc.assert(
    fc.property(anyTags, anyTags, (seen, now) => {
      const same = seen.wheelchair === now.wheelchair && seen.changing_table === now.changing_table;
      expect(fits(changeOf(seen, { wheelchair: 'limited' }), now)).toBe(same);
    }),
  );
});
