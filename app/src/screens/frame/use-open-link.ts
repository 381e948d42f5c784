import { i18n } from '../../features/language/i18n.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from './features.ts';

export function useOpenLink(): (url: string) => void {
  const { links } = useFeatures().services;
  return (url) =>
    void links.open(url).catch(() => showToast(i18n.t('The link did not open'), { detail: url }));
}
