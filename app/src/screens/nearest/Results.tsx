import { NO_FILTERS } from '@changing-table/core/filters';
import { bearing, type Point } from '@changing-table/core/geo';
import type { Found } from '@changing-table/core/nearest';
import { refOf } from '@changing-table/core/osm';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { directionText } from '../../features/language/measures.ts';
import { roomsText } from '../../features/language/rooms.ts';
import type { ShownTable } from '../../features/tables/overlay.ts';
import type { NearestResult } from '../../features/tables/reads.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { List } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useTheme } from '../../ui/theme.ts';
import { useStack } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { useSetting } from '../frame/use-setting.ts';
import { TablesNotice } from '../table/TablesNotice.tsx';
import { TableSummary } from '../table/TableSummary.tsx';
import { LeadCard } from './LeadCard.tsx';

export function Results({ result }: { result: NearestResult & { origin: Point } }) {
  const theme = useTheme();
  const { origin, grey } = result;
  const lead = result.status === 'ready' ? result.lead : null;
  const next = result.status === 'ready' ? result.next : [];

  return (
    <>
      {lead && <LeadCard found={lead} origin={origin} />}
      {result.status === 'ready' ? (
        !lead && <NoneNearby />
      ) : (
        <TablesNotice status={result.status} />
      )}
      {result.status === 'ready' && !result.complete && (
        <Banner
          icon={CloudDownload}
          text={i18n.t('Not all tables nearby have arrived yet, so there may be a closer one.')}
        />
      )}
      {grey && (
        <View style={[styles.grey, { borderColor: theme.outline }]}>
          <FoundRow
            found={grey}
            origin={origin}
            greyTitle={lead ? i18n.t('Closer, room not recorded') : i18n.t('Room not recorded')}
          />
        </View>
      )}
      {next.length > 0 && (
        <List>
          {next.map((found) => (
            <FoundRow key={refOf(found.table)} found={found} origin={origin} />
          ))}
        </List>
      )}
    </>
  );
}

function NoneNearby() {
  const [filters, setFilters] = useSetting('filters');
  return (
    <Notice icon={MapPinOff} title={i18n.t('No reachable table within 50 km.')}>
      {Object.values(filters).includes(true) && (
        <Button
          variant="tinted"
          label={i18n.t('Clear filters')}
          onPress={() => setFilters(NO_FILTERS)}
        />
      )}
    </Notice>
  );
}

function FoundRow({
  found,
  origin,
  greyTitle,
}: {
  found: Found<ShownTable>;
  origin: Point;
  greyTitle?: string;
}) {
  const stack = useStack();
  const distanceText = useDistanceText();
  const { table } = found;
  return (
    <Row
      leading={<Disc colour={greyTitle ? 'grey' : 'green'} pending={table.pending} />}
      title={greyTitle ?? titleOf(table)}
      detail={<TableSummary start={greyTitle ? titleOf(table) : roomsText(table)} found={found} />}
      trailing={
        <View style={styles.way}>
          <Text variant="strong">{distanceText(found.distanceM)}</Text>
          <Text variant="detail">{directionText(bearing(origin, table))}</Text>
        </View>
      }
      onPress={() => stack.navigate('Table', { ref: refOf(table) })}
    />
  );
}

const styles = StyleSheet.create({
  grey: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.card },
  way: { alignItems: 'flex-end', gap: 1, maxWidth: '35%' },
});
