import { i18n } from '../../features/language/i18n.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';

export function useEnableLocation(): () => void {
  const { location } = useFeatures();

  async function enable() {
    if (await location.enable()) return;
    showToast(i18n.t('Location is not allowed'), {
      detail: i18n.t('Allow it for this app in your device’s or browser’s settings.'),
    });
  }

  return () => void enable();
}
