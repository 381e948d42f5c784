import type { SearchResult } from '@changing-table/core/search/result';
import { CitySheet } from './CitySheet.tsx';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      City: { town: SearchResult };
    }
  }
}

export const citySheets = { City: CitySheet };
