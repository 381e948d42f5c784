import { useEffect } from 'react';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { outageText } from '../../features/language/outages.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';

/** One toast as a problem with the tables begins, however long it lasts. */
export function useDataToasts(): void {
  const { tables, storage } = useFeatures();
  const rebuilds = useStore(storage.store, (state) => state.rebuilds);

  useEffect(
    () =>
      tables.store.subscribe(({ outage, clockErrorMs }, before) => {
        if (outage && !before.outage) {
          showToast(i18n.t('Map data unavailable, showing saved data'), {
            detail: outageText(outage),
          });
        }
        if (clockErrorMs !== 0 && before.clockErrorMs === 0) {
          showToast(i18n.t('This device’s clock is wrong'), {
            detail: i18n.t('Opening hours go by the real time instead.'),
          });
        }
      }),
    [tables],
  );

  useEffect(() => {
    if (rebuilds === 0) return;
    showToast(i18n.t('The saved map data was damaged'), {
      detail: i18n.t('It is being downloaded again. Your answers and places are kept.'),
    });
  }, [rebuilds]);
}
