import { distanceM } from '@changing-table/core/geo';
import { NEAREST_RADIUS_M } from '@changing-table/core/nearest';
import { whereaboutsOf, type SearchResult } from '@changing-table/core/search/result';
import Baby from 'lucide-react-native/icons/baby';
import Building from 'lucide-react-native/icons/building';
import Download from 'lucide-react-native/icons/download';
import Earth from 'lucide-react-native/icons/earth';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { Button } from '../../ui/Button.tsx';
import { Icon, type Glyph } from '../../ui/Icon.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/Row.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { useSaving } from '../mine/places/use-saving.ts';
import { useGoTo } from './use-go-to.ts';

const GLYPHS: Record<SearchResult['kind'], Glyph> = {
  region: Earth,
  town: Building,
  street: Signpost,
  address: House,
  table: Baby,
  place: MapPin,
};

export function ResultRow({ result }: { result: SearchResult }) {
  const stack = useStack();
  const goTo = useGoTo();
  const { isSaved, toggle } = useSaving(result);
  const origin = useStore(useFeatures().location.store, ({ picked, fix }) => picked ?? fix);
  const distanceText = useDistanceText();
  const place = result.label;
  const metres = origin ? distanceM(origin, result) : Infinity;
  const isWorthMeasuring = metres <= NEAREST_RADIUS_M && !['town', 'region'].includes(result.kind);

  return (
    <Row
      leading={<Icon glyph={GLYPHS[result.kind]} colour="muted" />}
      title={result.name}
      detail={[whereaboutsOf(result), isWorthMeasuring && distanceText(metres)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => goTo(result)}
      actions={
        <>
          {result.kind === 'town' && (
            <IconButton
              icon={Download}
              label={i18n.t('Download: {place}', { place })}
              onPress={() => {
                Keyboard.dismiss();
                stack.navigate('City', { town: result });
              }}
            />
          )}
          <Button
            variant="link"
            label={isSaved ? i18n.t('Unsave') : i18n.t('Save place')}
            aria-label={
              isSaved
                ? i18n.t('Unsave: {place}', { place })
                : i18n.t('Save place: {place}', { place })
            }
            style={styles.save}
            onPress={toggle}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ save: { minWidth: 70, justifyContent: 'flex-end' } });
