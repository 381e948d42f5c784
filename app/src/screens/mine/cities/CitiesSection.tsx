import Download from 'lucide-react-native/icons/download';
import { useStore } from 'zustand';
import { titleAmong } from '../../../features/cities/city.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { List } from '../../../ui/Card.tsx';
import { IconDisc } from '../../../ui/Notice.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Section } from '../../../ui/Section.tsx';
import { useFeatures } from '../../frame/features.ts';
import { useStack } from '../../frame/routes.ts';
import { CityRow } from './CityRow.tsx';

export function CitiesSection() {
  const { cities } = useFeatures();
  const stack = useStack();
  const saved = useStore(cities.store, (state) => state.cities);
  return (
    <Section title={i18n.t('Offline cities')}>
      <List>
        {saved.map((city) => (
          <CityRow key={city.id} city={city} name={titleAmong(saved, city)} />
        ))}
        {saved.length === 0 && (
          <Row
            leading={<IconDisc glyph={Download} />}
            title={i18n.t('No offline cities yet')}
            detail={i18n.t('Search for a city and download it before you travel.')}
            onPress={() => stack.popTo('Tabs', { screen: 'Search' })}
          />
        )}
      </List>
    </Section>
  );
}
