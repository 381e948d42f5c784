// Replaces the native half of each library. Its JavaScript half, and all of the app, stay real.
import './hermes.ts';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { NativeModules } from 'react-native';
import { CLIENT_ID } from '../../../../dev/client-id.ts';
import { device, resetDevice } from './device.ts';
import * as location from './native/location.ts';
import { sqliteProxy } from './native/sqlite.ts';
import * as system from './native/system.ts';
import * as widgets from './native/widgets.ts';

const MODULES = { ...location, ...system, ...widgets, ExpoGo: null };

process.env.EXPO_PUBLIC_SERVER_URL = 'https://tables.test';
process.env.EXPO_PUBLIC_OSM_API_URL = process.env.EXPO_PUBLIC_OSM_WEB_URL = 'https://osm.test';
process.env.EXPO_PUBLIC_OSM_CLIENT_ID = CLIENT_ID;

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name in MODULES ? MODULES[name] : requireNativeModule(name));

const { RNKeychainManager, RNLocalize, AndroidWidget, ExtensionStorage } = MODULES;
Object.assign(NativeModules, { RNKeychainManager, RNLocalize, AndroidWidget });
Object.assign(NativeModules, { OPSQLite: {}, RNMapsAirModule: {} });
Object.assign(globalThis.expo.modules, { ExtensionStorage });
Object.assign(globalThis, { __OPSQLiteProxy: sqliteProxy });

const asDefault = (value) => () => ({ __esModule: true, default: value });
jest.doMock('react-native/Libraries/AppState/AppState', asDefault(system.AppState));
jest.doMock('react-native/Libraries/Linking/Linking', asDefault(system.Linking));
// Jest would take the build for Node, which is another implementation altogether.
jest.doMock('@op-engineering/op-sqlite', () => {
  const manifest = require.resolve('@op-engineering/op-sqlite/package.json');
  return require(join(manifest, '..', require(manifest).exports['.']['react-native']));
});
jest.doMock('expo/fetch', () => ({ fetch: system.fetch }));

jest.requireMock('react-native/Libraries/ReactNative/RendererProxy').dispatchCommand = (
  _,
  name,
  [json],
) => {
  if (name === 'animateToRegion') device.mapRegion = JSON.parse(json);
};

const MARKERS = join(__dirname, '../../../assets/markers');
for (const file of readdirSync(MARKERS).filter((name) => name.endsWith('@3x.png'))) {
  const uri = file.replace('@3x.png', '');
  jest.doMock(join(MARKERS, `${uri}.png`), () => ({ uri }), { virtual: true });
}

// These measure and animate native views. The stand-ins are their makers' own.
jest.doMock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

const logError = jest.spyOn(console, 'error');
afterEach(() => expect(logError.mock.calls.splice(0)).toEqual([]));

beforeEach(() => {
  // Real replies arrive when they like, which React would warn of.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  const { Paths } = require('expo-file-system');
  for (const file of Paths.document.list()) file.delete();
});
