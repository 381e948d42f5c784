import { createStore, del, get, set } from 'idb-keyval';
import type { Secrets } from '../../services.ts';

/** Each secret has a key of its own, stored with it, so two tabs never race to create one. */
interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const store = createStore('secrets', 'sealed');

export const secrets: Secrets = {
  async get(name) {
    const sealed = await get<Sealed>(name, store);
    if (!sealed) return null;
    const { key, iv, data } = sealed;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data));
  },

  async set(name, value) {
    const extractable = false;
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, extractable, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(value);
    const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain);
    await set(name, { key, iv, data } satisfies Sealed, store);
  },

  remove: (name) => del(name, store),
};
