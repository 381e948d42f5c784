import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useStore } from 'zustand';
import { titleAmong } from '../../../features/cities/city.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { List } from '../../../ui/Card.tsx';
import { IconDisc } from '../../../ui/Notice.tsx';
import { Row } from '../../../ui/Row.tsx';
import { useFeatures } from '../../frame/features.ts';
import { CityCoverage } from './CityCoverage.tsx';

export function CoverageCard() {
  const { cities } = useFeatures();
  const saved = useStore(cities.store, (state) => state.cities).filter(({ copy }) => copy);
  return (
    <List>
      {saved.map((city) => (
        <CityCoverage key={city.id} name={titleAmong(saved, city)} bbox={city.bbox} />
      ))}
      {saved.length === 0 && (
        <Row
          leading={<IconDisc glyph={ChartNoAxesColumn} />}
          title={i18n.t('Download a city to see coverage')}
          detail={i18n.t('It shows how many of its tables have a room recorded.')}
        />
      )}
    </List>
  );
}
