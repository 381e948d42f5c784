/** An Expo native module with these members, which can also emit events. */
export function expoModule(members) {
  return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: '-' }, members);
}
