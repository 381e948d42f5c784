import { z } from 'zod';

/** A zoom, column or row in a request's path. */
export function tileNumber(most: number) {
  const error = `must be a whole number from 0 to ${most}`;
  return z
    .string()
    .regex(/^\d{1,8}$/, { error })
    .transform(Number)
    .pipe(z.int().max(most, { error }));
}
