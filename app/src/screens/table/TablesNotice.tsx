import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTransition } from 'react';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { outageText } from '../../features/language/outages.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useFeatures } from '../frame/features.ts';

/** Why a table cannot be shown. */
export function TablesNotice({ status }: { status: 'loading' | 'missing' | 'unavailable' }) {
  const { tables } = useFeatures();
  const outage = useStore(tables.store, (state) => state.outage);
  const [trying, attempt] = useTransition();

  if (status === 'loading') return <Notice title={i18n.t('Loading tables…')} />;
  if (status === 'missing') {
    return <Notice icon={MapPinOff} title={i18n.t('This table is no longer on the map.')} />;
  }
  // A new failure shows as the outage.
  const retry = () =>
    attempt(async () => {
      await Promise.allSettled([tables.sync()]);
    });
  return (
    <Notice
      icon={CloudOff}
      title={i18n.t('The tables here are not on this device yet.')}
      detail={outageText(outage ?? 'unreachable')}
    >
      <Button variant="tinted" label={i18n.t('Try again')} busy={trying} onPress={retry} />
    </Notice>
  );
}
