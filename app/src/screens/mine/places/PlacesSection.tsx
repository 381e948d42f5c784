import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useStore } from 'zustand';
import { i18n } from '../../../features/language/i18n.ts';
import type { SavedPlace } from '../../../features/places/places.ts';
import { List } from '../../../ui/Card.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { IconDisc } from '../../../ui/Notice.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Section } from '../../../ui/Section.tsx';
import { useFeatures } from '../../frame/features.ts';
import { useStack } from '../../frame/routes.ts';
import { NearestLine } from './NearestLine.tsx';
import { useNearestTo } from './use-nearest-to.ts';

export function PlacesSection() {
  const { places } = useStore(useFeatures().places.store);
  return (
    <Section title={i18n.t('Saved places')}>
      <List>
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
        {places.length === 0 && (
          <Row
            leading={<IconDisc glyph={Bookmark} />}
            title={i18n.t('No saved places yet')}
            detail={i18n.t('Save a search result or a table to find it again here.')}
          />
        )}
      </List>
    </Section>
  );
}

function PlaceRow({ place }: { place: SavedPlace }) {
  const stack = useStack();
  const nearest = useNearestTo(place);
  return (
    <Row
      leading={<IconDisc glyph={Bookmark} />}
      title={place.label}
      detail={<NearestLine result={nearest} />}
      trailing={<Icon glyph={ChevronRight} />}
      onPress={() => stack.navigate('SavedPlace', { place })}
    />
  );
}
