import { whereaboutsOf } from '@changing-table/core/search/result';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { cityOf, hasRoomFor, MAX_CITIES } from '../../features/cities/city.ts';
import { i18n } from '../../features/language/i18n.ts';
import { sizeText } from '../../features/language/measures.ts';
import { outageText } from '../../features/language/outages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { TapGuard } from '../../ui/TapGuard.tsx';
import { useFeatures } from '../frame/features.ts';
import { reportUnsaved } from '../frame/report-unsaved.ts';
import { useShowOnMap, useStack, type ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { failureText, progressText } from './city-words.ts';
import { CityContents } from './CityContents.tsx';
import { DownloadBar } from './DownloadBar.tsx';
import { useDownload } from './use-download.ts';
import { useEstimate } from './use-estimate.ts';

export function CitySheet({ route }: ScreenProps<'City'>) {
  const { town } = route.params;
  const { cities } = useFeatures();
  const stack = useStack();
  const showOnMap = useShowOnMap();
  const download = useDownload();
  const city = useMemo(() => cityOf(town), [town]);
  const all = useStore(cities.store, (state) => state.cities);
  const saved = all.find(({ id }) => id === city.id);
  const [estimate, askAgain] = useEstimate(city);

  function size(): string | null {
    if (saved?.copy) return saved.copy.sizeBytes > 0 ? sizeText(saved.copy.sizeBytes) : null;
    if (estimate.status === 'asking') return i18n.t('Working out the size…');
    if (estimate.status === 'failed') return i18n.t('Size not known');
    return estimate.bytes > 0 ? i18n.t('About {size}', { size: sizeText(estimate.bytes) }) : null;
  }

  /** One button serves every step, so that it keeps the focus as the steps go by. */
  function step(): [status: ReactNode, button: ComponentProps<typeof Button>] {
    const warn = (text: string) => <Banner tone="warning" icon={TriangleAlert} text={text} />;
    if (saved?.state === 'downloading') {
      const progress = (
        <>
          <DownloadBar city={saved} />
          <Text variant="detail">{progressText(saved.progress)}</Text>
        </>
      );
      const onPress = () => void cities.cancel(city.id).catch(reportUnsaved);
      return [progress, { variant: 'tinted', label: i18n.t('Cancel'), onPress }];
    }
    if (saved?.state === 'ready') {
      const ready = <Banner icon={Check} text={i18n.t('Saved. It works with no connection.')} />;
      return [ready, { label: i18n.t('Show on the map'), onPress: () => showOnMap(town) }];
    }
    if (saved) {
      return [
        warn(failureText(saved)),
        { label: i18n.t('Try again'), onPress: () => download(city) },
      ];
    }
    if (!hasRoomFor(city, all)) {
      const full = i18n.t('You can keep {most} cities. Delete one to make room for this one.', {
        most: MAX_CITIES,
      });
      const onPress = () => stack.popTo('Tabs', { screen: 'Mine' });
      return [warn(full), { label: i18n.t('Show my cities'), onPress }];
    }
    if (estimate.status === 'failed') {
      return [
        warn(outageText(estimate.failure)),
        { label: i18n.t('Try again'), onPress: askAgain },
      ];
    }
    return [null, { icon: Download, label: i18n.t('Download'), onPress: () => download(city) }];
  }

  const [status, button] = step();
  return (
    <SheetScreen eyebrow={i18n.t('Offline city')} title={town.name} subtitle={whereaboutsOf(town)}>
      <CityContents city={city} size={size()} />
      {city.clipped && (
        <Banner icon={Crop} text={i18n.t('Only the 50 × 50 km around the centre are saved.')} />
      )}
      {status}
      <View>
        <Button {...button} />
        <TapGuard shown={button.label} />
      </View>
    </SheetScreen>
  );
}
