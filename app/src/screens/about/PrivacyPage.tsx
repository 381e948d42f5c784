import { i18n } from '../../features/language/i18n.ts';
import { List } from '../../ui/Card.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { PageScreen } from '../frame/PageScreen.tsx';

export function PrivacyPage() {
  return (
    <PageScreen title={i18n.t('Privacy')}>
      <Text>
        {i18n.t(
          'Your position stays on this device. The app has no analytics, cookies or accounts of its own, and our server logs neither who asks nor what for.',
        )}
      </Text>
      <Section title={i18n.t('What leaves this device')}>
        <List>
          <Row
            title={i18n.t('Map tiles')}
            detail={i18n.t(
              'Whoever serves the street map sees which part you look at: Apple on an iPhone, Google on Android, the tile host in a browser.',
            )}
          />
          <Row
            title={i18n.t('The first tables')}
            detail={i18n.t(
              'Until all tables are stored, the app asks our server for a region about 200 km across. After that, its requests for tables are the same as everyone else’s.',
            )}
          />
          <Row
            title={i18n.t('Search text')}
            detail={i18n.t(
              'What you type goes to our server, and on to the Photon address search where that is set up. Your position does not.',
            )}
          />
          <Row
            title={i18n.t('Offline cities')}
            detail={i18n.t('Our server sees which city is downloaded or refreshed.')}
          />
          <Row
            title={i18n.t('Routes')}
            detail={i18n.t('Your navigation app is given the destination and nothing else.')}
          />
          <Row
            title={i18n.t('Adding a table')}
            detail={i18n.t(
              'OpenStreetMap is asked for the places around the position that you confirm.',
            )}
          />
          <Row
            title={i18n.t('Your answers')}
            detail={i18n.t(
              'Each is published on OpenStreetMap with your user name, the place and the time.',
            )}
          />
        </List>
      </Section>
    </PageScreen>
  );
}
