import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { device, system } from './device.ts';
import { setAppState } from './native/system.ts';

configure({ asyncUtilTimeout: 60_000 });

/** What the production entry gave the system to run. */
export const registered = { Root: null, headlessTasks: {} };
AppRegistry.registerComponent = (_, provide) => (registered.Root = provide());
AppRegistry.registerHeadlessTask = (name, provide) => (registered.headlessTasks[name] = provide());
require('../../../index.tsx');

let product;
afterEach(async () => {
  await product?.stop();
  product = null;
});

/** Starts the real server and the stand-in OpenStreetMap with these places, and then the app. */
export async function start(places, settings = {}) {
  product = await outside.startProduct(places, settings);
  device.hosts = { 'https://tables.test': product.server.url, 'https://osm.test': product.osm.url };
  await launch();
  return product;
}

/** A cold start: nothing is left of the last run but what it stored. */
export async function launch(url = null) {
  Object.assign(device, { appState: 'active', launchUrl: url });
  await render(<registered.Root />);
}

export async function quit() {
  await act(() => setAppState('background'));
  await screen.unmount();
}

export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export const openTab = async (name) => fireEvent.press(await screen.findByText(name));

export async function walkTo(position) {
  device.position = position;
  await act(() => system.emit('moved'));
}

export async function setOnline(online) {
  device.online = online;
  await act(() => system.emit('network'));
}
