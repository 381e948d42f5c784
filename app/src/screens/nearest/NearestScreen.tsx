import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { Page } from '../../ui/Page.tsx';
import { FilterChips } from '../filters/FilterChips.tsx';
import { ViewToggle } from '../filters/ViewToggle.tsx';
import { useFeatures } from '../frame/features.ts';
import { DataAgeBanner } from './DataAgeBanner.tsx';
import { NoOrigin } from './NoOrigin.tsx';
import { OriginBanner } from './OriginBanner.tsx';
import { PassedOverBanner } from './PassedOverBanner.tsx';
import { Results } from './Results.tsx';

export function NearestScreen() {
  const result = useStore(useFeatures().nearest.store, (state) => state.result);
  return (
    <Page title={i18n.t('Nearest')} accessory={<ViewToggle />}>
      <FilterChips />
      <OriginBanner />
      <PassedOverBanner />
      {result.status === 'noOrigin' ? <NoOrigin /> : <Results result={result} />}
      <DataAgeBanner />
    </Page>
  );
}
