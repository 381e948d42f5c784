import type { City } from '../../features/cities/city.ts';
import { i18n } from '../../features/language/i18n.ts';
import { outageText } from '../../features/language/outages.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';
import { reportUnsaved } from '../frame/report-unsaved.ts';
import { useStack } from '../frame/routes.ts';

/** Downloads a city, and says how it ended on whichever screen the user is by then. */
export function useDownload(): (city: City) => void {
  const { cities } = useFeatures();
  const stack = useStack();

  async function download(city: City) {
    await cities.download(city);
    const { name } = city;
    const outcome = cities.store.getState().cities.find(({ id }) => id === city.id);
    if (outcome?.failure) {
      showToast(i18n.t('{name} could not be downloaded', { name }), {
        detail: outageText(outcome.failure),
      });
    } else if (outcome?.state === 'ready' && !stack.isFocused()) {
      // The screen that began the download shows that by itself.
      showToast(i18n.t('{name} is ready to use offline', { name }));
    }
  }

  return (city) => void download(city).catch(reportUnsaved);
}
