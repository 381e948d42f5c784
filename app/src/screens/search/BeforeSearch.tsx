import MapPinned from 'lucide-react-native/icons/map-pinned';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { resultOfPlace } from '../../features/places/places.ts';
import { List } from '../../ui/Card.tsx';
import { IconDisc, Notice } from '../../ui/Notice.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useFeatures } from '../frame/features.ts';
import { useGoTo } from './use-go-to.ts';

export function BeforeSearch() {
  const { places } = useStore(useFeatures().places.store);
  const goTo = useGoTo();

  if (places.length === 0) {
    return (
      <Notice
        icon={MapPinned}
        title={i18n.t('Where are you going?')}
        detail={i18n.t(
          'Type at least two letters of a town, a street or a café. Your location is never sent.',
        )}
      />
    );
  }
  return (
    <Section title={i18n.t('Saved places')}>
      <List>
        {places.map((place) => (
          <Row
            key={place.id}
            leading={<IconDisc glyph={Bookmark} />}
            title={place.label}
            onPress={() => goTo(resultOfPlace(place))}
          />
        ))}
      </List>
    </Section>
  );
}
