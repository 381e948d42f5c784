import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { agoText } from '../../features/language/times.ts';
import { qualityOf } from '../../features/location/fix-quality.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useFeatures } from '../frame/features.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { useNow } from '../frame/use-now.ts';
import { useEnableLocation } from './use-enable-location.ts';

/** Says so when distances are not measured from where the user surely is. */
export function OriginBanner({ overMap }: { overMap?: boolean }) {
  const { fix, picked } = useStore(useFeatures().location.store);
  const now = useNow();
  const distanceText = useDistanceText();
  const enableLocation = useEnableLocation();

  if (picked) {
    const text = picked.label
      ? i18n.t('From {place}', { place: picked.label })
      : i18n.t('From the point that you picked');
    return (
      <Banner icon={MapPin} text={text} tone={overMap ? 'floating' : 'plain'}>
        <Button variant="link" label={i18n.t('Use my location')} onPress={enableLocation} />
      </Banner>
    );
  }

  const quality = fix && qualityOf(fix, now);
  if (!fix || quality === 'good') return null;
  const text =
    quality === 'stale'
      ? i18n.t('Your position was last found {ago}.', { ago: agoText(fix.takenAt, now) })
      : i18n.t('Your position is known only to about {distance}.', {
          distance: distanceText(fix.accuracyM ?? 0),
        });
  return <Banner icon={LocateOff} text={text} tone="warning" />;
}
