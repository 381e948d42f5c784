import { customRandom, urlAlphabet } from 'nanoid';
import type { Services } from '../../services.ts';

/** Plain `nanoid()` needs a `crypto` global, which Hermes lacks. */
export function newId(randomBytes: Services['randomBytes'], length = 21, alphabet = urlAlphabet) {
  return customRandom(alphabet, length, randomBytes)();
}
