import type { Found, Nearest } from '@changing-table/core/nearest';
import { refOf } from '@changing-table/core/osm';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { noLeadText } from '../../features/language/no-lead.ts';
import { roomsText } from '../../features/language/rooms.ts';
import { isLocating } from '../../features/location/location.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { floating, RADIUS, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { RouteButton } from '../route/RouteButton.tsx';
import { TableSummary } from '../table/TableSummary.tsx';

/** About 20 minutes with a pram. */
const WALK_M = 1500;

export function NearestCard() {
  const { nearest, location } = useFeatures();
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const stack = useStack();
  const distanceText = useDistanceText();
  const result = useStore(nearest.store, (state) => state.result);
  const locating = useStore(location.store, isLocating);

  if (result.status !== 'ready' || !result.lead) {
    const text =
      result.status === 'noOrigin'
        ? locating && i18n.t('Finding your position… Or tap the map to say where you are.')
        : noLeadText(result.status);
    return text && <Banner tone="floating" icon={Info} text={text} />;
  }

  const { table, distanceM } = result.lead;
  const summary = <TableSummary start={roomsText(table)} found={result.lead} />;
  const isNarrow = width / fontScale < 360;
  return (
    <View
      role="region"
      aria-label={i18n.t('Nearest table')}
      style={[floating(theme), { borderRadius: RADIUS.card }]}
    >
      <Row
        leading={<Disc colour="green" pending={table.pending} />}
        title={`${titleOf(table)} · ${distanceText(distanceM)}`}
        detail={!isNarrow && summary}
        actions={<RouteButton table={table} />}
        onPress={() => stack.navigate('Table', { ref: refOf(table) })}
      >
        {isNarrow && summary}
      </Row>
      {distanceM > WALK_M && <Closer {...result} lead={result.lead} />}
    </View>
  );
}

/** A far table, beside pins that are plainly closer, would look like a mistake. */
function Closer({ lead, next, grey }: Nearest & { lead: Found }) {
  const theme = useTheme();
  const stack = useStack();
  const distanceText = useDistanceText();
  const someShut = next.some(({ distanceM }) => distanceM < lead.distanceM);

  if (!someShut && !grey) return null;
  return (
    <Touchable
      onPress={() =>
        grey
          ? stack.navigate('Table', { ref: refOf(grey.table) })
          : stack.popTo('Tabs', { screen: 'Nearest' })
      }
      style={[styles.closer, { borderColor: theme.line }]}
    >
      {someShut && (
        <Text variant="detail">{i18n.t('Closer green ones are closed or locked.')}</Text>
      )}
      {grey && (
        <Text
          variant="label"
          colour="action"
        >{`${i18n.t('Closer, room not recorded')} · ${distanceText(grey.distanceM)}`}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  closer: { justifyContent: 'center', marginHorizontal: 14, paddingVertical: 8, borderTopWidth: 1 },
});
