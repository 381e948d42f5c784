import { z } from 'zod';

// A column of integers is its least value and one string for each base-32 digit of the rest, the
// lowest digit first. That parts noise from repetition, which saves an eighth of a compressed pack.
const BASE = 32;
const MOST_DIGITS = 11;

/** From here on, 32 characters need no escape in JSON. */
const ZERO = ']'.charCodeAt(0);

export const integersSchema = z.object({
  least: z.int(),
  digits: z.array(z.string().regex(/^[\]-|]*$/)).max(MOST_DIGITS),
});
export type Integers = z.infer<typeof integersSchema>;

export function packIntegers(values: number[]): Integers {
  const least = Math.min(...values);
  const span = Math.max(...values) - least;
  const digits = [];
  for (let unit = 1; unit <= span; unit *= BASE) {
    const codes = values.map((value) => ZERO + (Math.floor((value - least) / unit) % BASE));
    digits.push(String.fromCharCode(...codes));
  }
  return { least, digits };
}

export function unpackIntegers({ least, digits }: Integers, count: number): number[] {
  const values = [];
  for (let row = 0; row < count; row++) {
    let rest = 0;
    for (let place = digits.length - 1; place >= 0; place--) {
      rest = rest * BASE + ((digits[place] ?? '').charCodeAt(row) - ZERO);
    }
    values.push(least + rest);
  }
  if (!values.every(Number.isSafeInteger)) throw new Error('A column lacks a number.');
  return values;
}
