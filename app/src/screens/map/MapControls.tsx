import { boxHolds } from '@changing-table/core/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { isLocating } from '../../features/location/location.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import type { Viewport } from '../../ui/map-view.ts';
import { READABLE_WIDTH } from '../../ui/theme.ts';
import { useContribute } from '../answer/use-contribute.ts';
import { FilterChips } from '../filters/FilterChips.tsx';
import { ViewToggle } from '../filters/ViewToggle.tsx';
import { useFeatures } from '../frame/features.ts';
import { DataAgeBanner } from '../nearest/DataAgeBanner.tsx';
import { OriginBanner } from '../nearest/OriginBanner.tsx';
import { useEnableLocation } from '../nearest/use-enable-location.ts';
import { MapCredit } from './MapCredit.tsx';
import { NearestCard } from './NearestCard.tsx';

interface Props {
  viewport: Viewport | null;
  hidden: boolean;
  streetsCredit: string | undefined;
  onLocate: () => void;
  /** Says how much of the map's bottom edge is covered. */
  onCover: (points: number) => void;
}

/** Everything that floats over the map. Touches between its parts reach the map. */
export function MapControls({ viewport, hidden, streetsCredit, onLocate, onCover }: Props) {
  const insets = useSafeAreaInsets();
  const location = useStore(useFeatures().location.store);
  const contribute = useContribute();
  const enableLocation = useEnableLocation();
  const { fix, picked, permission } = location;

  function locate() {
    enableLocation();
    onLocate();
  }

  function addPlace() {
    const at = fix && (!viewport || boxHolds(viewport.box, fix)) ? fix : viewport;
    if (at) contribute({ to: 'add', at: { lat: at.lat, lon: at.lon } });
  }

  const safe = { top: insets.top, left: insets.left, right: insets.right };
  return (
    <View style={[styles.controls, safe, hidden && styles.hidden]}>
      <View style={styles.stack}>
        <View style={styles.line}>
          <ViewToggle overMap />
          <Button variant="floating" icon={Plus} label={i18n.t('Add a place')} onPress={addPlace} />
        </View>
        <FilterChips overMap />
      </View>
      <View
        style={[styles.stack, styles.bottom]}
        onLayout={({ nativeEvent }) => onCover(nativeEvent.layout.height)}
      >
        <View style={styles.line}>
          <MapCredit streetsCredit={streetsCredit} />
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={i18n.t('Show my location')}
            onPress={locate}
          />
        </View>
        <DataAgeBanner overMap />
        <OriginBanner overMap />
        {!fix && !picked && !isLocating(location) && (
          <Banner
            tone="floating"
            icon={LocateOff}
            text={
              permission === 'denied'
                ? i18n.t('Location is off. Tap the map to say where you are.')
                : i18n.t('Your position could not be found. Tap the map to say where you are.')
            }
          >
            <Button
              variant="link"
              label={permission === 'denied' ? i18n.t('Enable location') : i18n.t('Try again')}
              onPress={locate}
            />
          </Banner>
        )}
        <NearestCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: 0,
    zIndex: 1,
    justifyContent: 'space-between',
    padding: 12,
    pointerEvents: 'box-none',
  },
  // Still mounted, so that focus can come back to the card.
  hidden: { opacity: 0 },
  stack: { gap: 8, pointerEvents: 'box-none' },
  bottom: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
