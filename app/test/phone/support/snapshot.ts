import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { east, north, table } from '../../../../e2e/support/places.ts';
import { APP_ID, device } from './device.ts';

export const PLACES = [
  table(1, north(300), 'unisex_toilet', { name: 'Café Linde' }),
  table(2, east(2000), 'male_toilet', { name: 'Bahnhof' }),
];

/** What the widgets read, straight from where it is kept. */
export function storedSnapshot() {
  if (process.env.EXPO_OS === 'android') {
    return JSON.parse(new File(Paths.document, 'nearestSnapshot.json').textSync());
  }
  return JSON.parse(device.appGroups.get(`group.${APP_ID} nearestSnapshot`));
}

export const untilStored = (fields) =>
  waitFor(() => expect(storedSnapshot()).toMatchObject(fields));
