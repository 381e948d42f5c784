import initSqlite from '@sqlite.org/sqlite-wasm';
import preset from 'jest-expo/jest-preset.js';
import { register } from 'tsx/esm/api';

const { default: ReactNativeEnvironment } = await import(preset.testEnvironment);
register();
const { startProduct } = await import('../../../../e2e/support/product.ts');

/** Hands tests what cannot load under a phone's module rules. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = { sqlite: await initSqlite(), fetch, startProduct };
  }
}
