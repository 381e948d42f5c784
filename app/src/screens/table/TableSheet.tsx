import { bearing, distanceM } from '@changing-table/core/geo';
import { refOf, type TableRef } from '@changing-table/core/osm';
import { useNavigationState } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { kindText, titleOf } from '../../features/language/kinds.ts';
import { directionText } from '../../features/language/measures.ts';
import { floorText } from '../../features/language/visit.ts';
import type { ShownTable } from '../../features/tables/overlay.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { useFeatures } from '../frame/features.ts';
import { activeTabOf } from '../frame/navigation-state.ts';
import { useShowOnMap, type ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { useTable } from '../frame/use-table.ts';
import { SaveTableButton } from '../mine/places/SaveTableButton.tsx';
import { RouteButton } from '../route/RouteButton.tsx';
import { Facts } from './Facts.tsx';
import { RoomPanel } from './RoomPanel.tsx';
import { ShareButton } from './ShareButton.tsx';
import { TablesNotice } from './TablesNotice.tsx';

/** The share of the window that the sheet may take. Above it lie the pin, and any toast. */
export const DETAIL_SHARE = 0.72;

export function TableSheet({ route }: ScreenProps<'Table'>) {
  const lookup = useTable(route.params.ref);
  const listed = useListed(route.params.ref);
  if (!lookup) return listed ? <Detail table={listed} /> : null;
  if (lookup.status === 'found') return <Detail table={lookup.table} />;
  return (
    <SheetScreen title={i18n.t('Changing table')}>
      <TablesNotice status={lookup.status} />
    </SheetScreen>
  );
}

/** What Nearest holds can be shown at once, even while a read waits for the world to be stored. */
function useListed(ref: TableRef): ShownTable | undefined {
  const result = useStore(useFeatures().nearest.store, (state) => state.result);
  const listed = result.status === 'ready' ? [result.lead, result.grey, ...result.next] : [];
  return listed.find((found) => found && refOf(found.table) === ref)?.table;
}

function Detail({ table }: { table: ShownTable }) {
  const origin = useStore(useFeatures().location.store, ({ picked, fix }) => picked ?? fix);
  const overMap = useNavigationState(activeTabOf) === 'Map';
  const distanceText = useDistanceText();
  const showOnMap = useShowOnMap();

  const whereabouts = [
    table.name && kindText(table.kind),
    table.street,
    floorText(table.floor),
    origin &&
      i18n.t('{distance} {direction}', {
        distance: distanceText(distanceM(origin, table)),
        direction: directionText(bearing(origin, table)),
      }),
  ];

  return (
    <SheetScreen
      title={titleOf(table)}
      subtitle={whereabouts.filter(Boolean).join(' · ')}
      clear={overMap}
      maxShare={DETAIL_SHARE}
    >
      <RoomPanel table={table} />
      <View style={styles.actions}>
        <RouteButton table={table} style={styles.route} />
        <View style={styles.lesser}>
          <SaveTableButton table={table} />
          {!overMap && (
            <IconButton
              variant="tinted"
              icon={MapIcon}
              label={i18n.t('Show on the map')}
              onPress={() => showOnMap(table, refOf(table))}
            />
          )}
          {table.osmId > 0 && <ShareButton table={table} />}
        </View>
      </View>
      <Facts table={table} />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // Route takes the spare room, and where the others wrap they fill their own line.
  route: { flexGrow: 100 },
  lesser: { flexGrow: 1, flexDirection: 'row', gap: 8 },
});
