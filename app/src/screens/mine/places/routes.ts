import type { SavedPlace } from '../../../features/places/places.ts';
import { RenamePlacePage } from './RenamePlacePage.tsx';
import { SavedPlaceSheet } from './SavedPlaceSheet.tsx';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SavedPlace: { place: SavedPlace };
      RenamePlace: { place: SavedPlace };
    }
  }
}

export const placesSheets = { SavedPlace: SavedPlaceSheet };
export const placesPages = { RenamePlace: RenamePlacePage };
