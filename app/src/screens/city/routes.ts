import type { Town } from '../../features/cities/city.ts';
import { CitySheet } from './CitySheet.tsx';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      City: { town: Town };
    }
  }
}

export const citySheets = { City: CitySheet };
