import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cameraOf, regionOf, viewportOf } from '../../src/platform/phone/map/region.ts';

const SIZE = { width: 390, height: 740 };

const cameras = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
  zoom: fc.integer({ min: 1, max: 19 }),
});

/** The region that each map reports once it shows the camera. */
const REPORTS = {
  ios: (camera) => regionOf(camera, SIZE),
  android(camera) {
    const [south, west, north, east] = viewportOf(camera, SIZE).box;
    const deltas = { latitudeDelta: north - south, longitudeDelta: east - west };
    return { latitude: (south + north) / 2, longitude: camera.lon, ...deltas };
  },
};

test.each(['ios', 'android'])('a camera comes back from the %s map as it went in', (platform) => {
  fc.assert(
    fc.property(cameras, (camera) => {
      const back = cameraOf(REPORTS[platform](camera), SIZE, platform);
      expect(back).toEqual({ ...camera, lat: expect.closeTo(camera.lat, 6) });
    }),
  );
});

test('no camera gives a region past a pole or around the world, which would crash a map', () => {
  const region = regionOf({ lat: 90, lon: 200, zoom: 0 }, { width: 1400, height: 1000 });
  expect(region.latitude + region.latitudeDelta / 2).toBeLessThan(90);
  expect(region.longitudeDelta).toBeLessThan(360);
  expect(region.longitude).toBe(-160);
});
