import type { Tags } from '../osm.ts';
import type { Table } from '../table.ts';
import { firstText, wordOf } from './words.ts';

/** What a parent pays on the way to the table: a free table behind a paid door is not free. */
export function readFee(tags: Tags): Table['fee'] {
  const fees = ['changing_table:', 'toilets:', ''].map((prefix) =>
    feeOf(tags[`${prefix}fee`], tags[`${prefix}charge`]),
  );
  const price = fees.find((fee) => typeof fee === 'string');
  return price ?? fees.find((fee) => fee === true) ?? fees.find((fee) => fee === false) ?? null;
}

function feeOf(fee: string | undefined, charge: string | undefined): Table['fee'] {
  const word = wordOf(fee);
  if (['no', 'none', 'free', '0'].includes(word)) return false;
  if (word === 'yes') return firstText(charge) ?? true;
  return word === 'unknown' ? null : firstText(charge, fee);
}
