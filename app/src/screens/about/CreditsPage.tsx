import ExternalLink from 'lucide-react-native/icons/external-link';
import { i18n } from '../../features/language/i18n.ts';
import { List } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { PageScreen } from '../frame/PageScreen.tsx';
import { useOpenLink } from '../frame/use-open-link.ts';

export function CreditsPage() {
  const openLink = useOpenLink();
  const credits: [what: string, who: string, url: string][] = [
    [
      i18n.t('Tables, streets and addresses'),
      `${i18n.t('© OpenStreetMap contributors')}, ODbL`,
      'https://www.openstreetmap.org/copyright',
    ],
    [i18n.t('Place names'), 'GeoNames, CC BY 4.0', 'https://www.geonames.org'],
    [i18n.t('Map tiles in the browser'), 'OpenFreeMap, © OpenMapTiles', 'https://openfreemap.org'],
    [
      i18n.t('Opening hours'),
      'opening_hours.js, LGPL 3.0',
      'https://github.com/opening-hours/opening_hours.js',
    ],
    [i18n.t('Icons'), 'Lucide, ISC', 'https://lucide.dev/license'],
  ];

  return (
    <PageScreen title={i18n.t('Credits')}>
      <List>
        {credits.map(([what, who, url]) => (
          <Row
            key={url}
            title={what}
            detail={who}
            trailing={<Icon glyph={ExternalLink} colour="action" />}
            onPress={() => openLink(url)}
          />
        ))}
      </List>
      <Text variant="detail">{i18n.t('The translations are made by a language model.')}</Text>
    </PageScreen>
  );
}
