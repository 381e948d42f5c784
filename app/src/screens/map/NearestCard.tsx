import { refOf } from '@changing-table/core/osm';
import Info from 'lucide-react-native/icons/info';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { noLeadText } from '../../features/language/no-lead.ts';
import { roomsText } from '../../features/language/rooms.ts';
import { isLocating } from '../../features/location/location.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Row } from '../../ui/Row.tsx';
import { floating, RADIUS, useTheme } from '../../ui/theme.ts';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { RouteButton } from '../route/RouteButton.tsx';
import { TableSummary } from '../table/TableSummary.tsx';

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
        ? locating && i18n.t('Finding your position…')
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
    </View>
  );
}
