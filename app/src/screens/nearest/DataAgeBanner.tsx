import { HOUR_MS } from '@changing-table/core/hours/wall-clock';
import History from 'lucide-react-native/icons/history';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { agoText } from '../../features/language/times.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useFeatures } from '../frame/features.ts';

/** Shown once an attempt to catch up has left the tables old all the same. */
export function DataAgeBanner({ overMap }: { overMap?: boolean }) {
  const { asOf, checkedAt } = useStore(useFeatures().tables.store);
  if (!asOf || !checkedAt || checkedAt - Date.parse(asOf) < HOUR_MS) return null;
  return (
    <Banner
      icon={History}
      text={i18n.t('Tables last updated {ago}.', { ago: agoText(asOf, checkedAt) })}
      tone={overMap ? 'floating' : 'plain'}
    />
  );
}
