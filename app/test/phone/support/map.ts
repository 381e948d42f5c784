import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export const MAP_SIZE = { width: 390, height: 740 };

export const nativeViews = (type) => screen.container.queryAll((view) => type.test(view.type));
export const nativeMap = () => nativeViews(/MapView/).at(-1);

export async function layOutMap(label = 'Map of changing tables') {
  const frame = await screen.findByLabelText(label);
  await fireEvent(frame, 'layout', { nativeEvent: { layout: MAP_SIZE } });
}

/** Does what the system does for a map on screen: gives it a size, and says that it is ready. */
export async function showMap(label?: string) {
  await layOutMap(label);
  await fireEvent(nativeMap(), 'mapReady');
}

export const markerImages = () =>
  nativeViews(/Marker/)
    .map(({ props }): string => props.image?.uri)
    .sort();

export async function findMarker(image) {
  await waitFor(() => expect(markerImages()).toContain(image));
  return nativeViews(/Marker/).find(({ props }) => props.image?.uri === image);
}

export async function pressPin(image) {
  await fireEvent(await findMarker(image), 'press', { stopPropagation() {} });
}
