import { bearing, type Point } from '@changing-table/core/geo';
import type { Found } from '@changing-table/core/nearest';
import { refOf } from '@changing-table/core/osm';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { directionText } from '../../features/language/measures.ts';
import { roomsText } from '../../features/language/rooms.ts';
import type { ShownTable } from '../../features/tables/overlay.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { RouteButton } from '../route/RouteButton.tsx';
import { TableSummary } from '../table/TableSummary.tsx';
import { Arrow } from './Arrow.tsx';

export function LeadCard({ found, origin }: { found: Found<ShownTable>; origin: Point }) {
  const { nearest } = useFeatures();
  const stack = useStack();
  const distanceText = useDistanceText();
  const { table } = found;
  const ref = refOf(table);
  const degrees = bearing(origin, table);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => stack.navigate('Table', { ref })} style={styles.summary}>
        <View style={styles.line}>
          <View style={styles.words}>
            <Text variant="hero">{distanceText(found.distanceM)}</Text>
            <Text variant="detail">{directionText(degrees)}</Text>
          </View>
          <Arrow bearing={degrees} />
        </View>
        <View style={styles.line}>
          <Disc colour="green" pending={table.pending} />
          <View style={styles.words}>
            <Text variant="strong">{titleOf(table)}</Text>
            <TableSummary start={roomsText(table)} found={found} />
          </View>
        </View>
      </Touchable>
      <RouteButton table={table} />
      <Button variant="link" label={i18n.t('No luck here')} onPress={() => nearest.passOver(ref)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 12, paddingBottom: 4 },
  summary: { gap: 12, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
