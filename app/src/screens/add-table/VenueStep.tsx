import type { Venue } from '@changing-table/core/edits/venues';
import { distanceM, type Point } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useCallback } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { Button } from '../../ui/Button.tsx';
import { List } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useFeatures } from '../frame/features.ts';
import { PageScreen } from '../frame/PageScreen.tsx';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { useRead } from '../frame/use-read.ts';
import { venueDetail, venueTitle } from './venue-text.ts';

interface Props {
  at: Point;
  /** Null is a place that is not on the map. */
  onChoose: (venue: Venue | null, offered: Venue[]) => void;
}

export function VenueStep({ at, onChoose }: Props) {
  const { venuesAround } = useFeatures().answers;
  const distanceText = useDistanceText();
  const venues = useRead(useCallback(() => venuesAround(at).catch(() => null), [venuesAround, at]));
  const offered = venues ?? [];

  const addNew = (
    <Button
      variant={offered.length > 0 || venues === undefined ? 'tinted' : 'primary'}
      label={i18n.t('Add a new place')}
      onPress={() => onChoose(null, offered)}
    />
  );
  return (
    <PageScreen title={i18n.t('Add table')} footer={addNew}>
      <Section title={i18n.t('Which place is it in?')}>
        {venues === undefined && <Notice title={i18n.t('Looking for places here…')} />}
        {venues === null && (
          <Notice
            icon={CloudOff}
            title={i18n.t('The places here could not be loaded.')}
            detail={i18n.t(
              'Add it as a new place. It is checked for a duplicate before it is sent.',
            )}
          />
        )}
        {venues?.length === 0 && (
          <Notice icon={MapPinPlus} title={i18n.t('No place is on the map here yet.')} />
        )}
        {offered.length > 0 && (
          <List>
            {offered.map((venue) => (
              <Row
                key={refOf(venue)}
                title={venueTitle(venue)}
                detail={venueDetail(venue, distanceText(distanceM(at, venue)))}
                trailing={<Icon glyph={ChevronRight} colour="muted" />}
                onPress={() => onChoose(venue, offered)}
              />
            ))}
          </List>
        )}
      </Section>
    </PageScreen>
  );
}
