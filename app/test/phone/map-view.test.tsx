import { boxHolds } from '@changing-table/core/geo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '../../src/platform/phone/map/MapView.tsx';
import { device, system } from './support/device.ts';
import { findMarker, layOutMap, nativeMap, nativeViews, showMap } from './support/map.ts';

const BERLIN = { lat: 52.52, lon: 13.405, zoom: 15 };
const FIJI = { lat: -16.8, lon: 179.999, zoom: 12 };

let seen;
beforeEach(() => (seen = {}));

const map = (props) => (
  <MapView
    label="Map of changing tables"
    camera={BERLIN}
    markers={[]}
    user={null}
    onViewportChange={(viewport) => (seen.viewport = viewport)}
    onTilesChange={(hasTiles) => (seen.hasTiles = hasTiles)}
    {...props}
  />
);

test('the viewport is known before the native map is ready', async () => {
  await render(map());
  await layOutMap();
  expect(seen.viewport).toMatchObject(BERLIN);
  expect(boxHolds(seen.viewport.box, BERLIN)).toBe(true);
});

test('the map moves to each new camera, also to one that came before it was ready', async () => {
  await render(map());
  await layOutMap();
  await screen.rerender(map({ camera: FIJI }));
  await fireEvent(nativeMap(), 'mapReady');
  expect(device.mapRegion).toMatchObject({ latitude: FIJI.lat, longitude: FIJI.lon });

  await screen.rerender(map({ camera: { ...BERLIN } }));
  expect(device.mapRegion).toMatchObject({ latitude: BERLIN.lat, longitude: BERLIN.lon });
  expect(seen.viewport).toMatchObject(BERLIN);
});

test('a move that new padding stops is taken up again, but not one that is long over', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await render(map());
  await showMap();
  await screen.rerender(map({ camera: FIJI }));

  device.mapRegion = null;
  await screen.rerender(map({ camera: FIJI, coveredBottom: 100 }));
  expect(device.mapRegion).toMatchObject({ latitude: FIJI.lat });

  device.mapRegion = null;
  clock.mockReturnValue(Date.now() + 5000);
  await screen.rerender(map({ camera: FIJI, coveredBottom: 150 }));
  expect(device.mapRegion).toBeNull();
  clock.mockRestore();
});

test('a pan across the date line gives a box that wraps', async () => {
  await render(map());
  await showMap();
  const longitudeDelta = process.env.EXPO_OS === 'android' ? 1 - 360 : 1;
  const region = { latitude: 0, longitude: 179.9, latitudeDelta: 2, longitudeDelta };
  await fireEvent(nativeMap(), 'regionChangeComplete', { nativeEvent: { region } });
  expect(seen.viewport.box[1]).toBeCloseTo(179.4);
  expect(seen.viewport.box[3]).toBeCloseTo(-179.6);
});

test('a map that the system restores is replaced where it was, so that no old pin is left', async () => {
  await render(map());
  await showMap();
  await screen.rerender(map({ camera: FIJI }));
  const restored = nativeMap();
  await fireEvent(restored, 'mapReady');
  expect(nativeMap() === restored).toBe(false);
  expect(nativeMap().props.initialRegion).toMatchObject({ latitude: FIJI.lat });
});

test('the native map is never asked to locate the user', async () => {
  await render(map({ user: { ...BERLIN, accuracyM: 30 } }));
  await showMap();
  expect((await findMarker('user_light')).props.coordinate.latitude).toBe(BERLIN.lat);
  expect(nativeMap().props.showsUserLocation).toBe(false);
});

test('with no connection the map says that it has no tiles, and draws the streets it is given', async () => {
  await render(map());
  await showMap();
  expect(seen.hasTiles).toBe(true);
  device.online = false;
  await act(() => system.emit('network'));
  expect(seen.hasTiles).toBe(false);

  const geometry = {
    type: 'LineString',
    coordinates: [
      [13.4, 52.5],
      [13.5, 52.6],
    ],
  };
  const features = [{ geometry, properties: { kind: 'street', name: null } }];
  await screen.rerender(map({ streets: { features } }));
  expect(nativeViews(/Polyline/)[0].props.coordinates).toEqual([
    { latitude: 52.5, longitude: 13.4 },
    { latitude: 52.6, longitude: 13.5 },
  ]);
});

test('a cluster shows its count, and a flag can be dragged', async () => {
  const markers = [{ ...BERLIN, key: 'a', label: '7 tables', look: { kind: 'cluster', count: 7 } }];
  const flag = { ...BERLIN, label: 'The new table', onDrag: (to) => (seen.draggedTo = to) };
  await render(map({ markers, flag }));
  await showMap();
  screen.getByText('7', { includeHiddenElements: true });

  const coordinate = { latitude: 1, longitude: 2 };
  await fireEvent(await findMarker('flag_light'), 'dragEnd', { nativeEvent: { coordinate } });
  expect(seen.draggedTo).toEqual({ lat: 1, lon: 2 });
});
