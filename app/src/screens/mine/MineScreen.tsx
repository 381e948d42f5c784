import Settings from 'lucide-react-native/icons/settings';
import { i18n } from '../../features/language/i18n.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { useStack } from '../frame/routes.ts';
import { AnswersSection } from './answers/AnswersSection.tsx';
import { CitiesSection } from './cities/CitiesSection.tsx';
import { CoverageCard } from './cities/CoverageCard.tsx';
import { PlacesSection } from './places/PlacesSection.tsx';

export function MineScreen() {
  const stack = useStack();
  const settings = (
    <IconButton
      variant="sunken"
      icon={Settings}
      label={i18n.t('Settings')}
      onPress={() => stack.navigate('Settings')}
    />
  );
  return (
    <Page title={i18n.t('Mine')} accessory={settings}>
      <CoverageCard />
      <AnswersSection />
      <PlacesSection />
      <CitiesSection />
    </Page>
  );
}
