import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { City } from '../../features/cities/city.ts';
import { i18n } from '../../features/language/i18n.ts';
import { List } from '../../ui/Card.tsx';
import { IconDisc } from '../../ui/Notice.tsx';
import { Row } from '../../ui/Row.tsx';
import { tableCountText } from './city-words.ts';
import { useCoverage } from './use-coverage.ts';

/** `size` is null for a city without streets. */
export function CityContents({ city, size }: { city: City; size: string | null }) {
  const coverage = useCoverage(city.bbox);
  return (
    <List>
      <Row
        leading={<IconDisc glyph={MapPin} />}
        title={i18n.t('Changing tables')}
        detail={coverage ? tableCountText(coverage.total) : i18n.t('All that are mapped here')}
      />
      <Row
        leading={<IconDisc glyph={MapIcon} />}
        title={size ? i18n.t('Streets and street search') : i18n.t('Tables only')}
        detail={size ?? i18n.t('The server has no streets for this city.')}
      />
    </List>
  );
}
