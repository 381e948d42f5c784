import { refOf, type TableRef } from '@changing-table/core/osm';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { useContribute } from '../answer/use-contribute.ts';
import { useSavedStreets } from '../city/use-saved-streets.ts';
import { useFeatures } from '../frame/features.ts';
import { useStack, type TabRoutes } from '../frame/routes.ts';
import { useSetting } from '../frame/use-setting.ts';
import { useTable } from '../frame/use-table.ts';
import { DETAIL_SHARE } from '../table/TableSheet.tsx';
import { cameraBelow, cameraFor, DOOR_ZOOM, STREET_ZOOM } from './cameras.ts';
import { MapControls } from './MapControls.tsx';
import { markersOf } from './markers.ts';
import { useCamera } from './use-camera.ts';
import { usePins } from './use-pins.ts';

interface Props {
  route: { params?: TabRoutes['Map'] };
  /** The table whose detail lies over the map. */
  openRef: TableRef | undefined;
}

export function MapScreen({ route, openRef }: Props) {
  const { services, location } = useFeatures();
  const stack = useStack();
  const contribute = useContribute();
  const window = useWindowDimensions();
  const [view] = useSetting('view');
  const { fix, picked } = useStore(location.store);
  const { camera, viewport, moveTo, moveToUser, onViewportChange } = useCamera();

  const [coveredBottom, setCoveredBottom] = useState(0);
  const [streetsCredit, setStreetsCredit] = useState<string>();
  const pins = usePins(viewport);
  const savedStreets = useSavedStreets(viewport);
  const lookup = useTable(openRef);
  const open = openRef && lookup?.status === 'found' ? lookup.table : null;

  const target = route.params?.target;
  const targetFlag = target?.flaggedAs ? { ...target, label: target.flaggedAs } : undefined;
  const showTarget = useEffectEvent(() => target && moveTo(cameraFor(target, window)));
  useEffect(() => showTarget(), [target]);

  const shownRef = open && refOf(open);
  const showOpenAboveSheet = useEffectEvent(() => {
    const hasPin = shownRef && pins.some(({ key }) => key.split(',').includes(shownRef));
    const zoom = viewport && hasPin ? Math.max(viewport.zoom, STREET_ZOOM) : DOOR_ZOOM;
    if (open) moveTo(cameraBelow(open, (window.height * DETAIL_SHARE) / 2.6, zoom));
  });
  useEffect(() => showOpenAboveSheet(), [shownRef]);

  function openPin(key: string) {
    const pin = pins.find((one) => one.key === key);
    if (pin?.kind === 'table') stack.navigate('Table', { ref: refOf(pin.table) });
    if (pin?.kind === 'stack') stack.navigate('SameSpot', { refs: pin.tables.map(refOf) });
    if (pin?.kind === 'cluster') moveTo({ lat: pin.lat, lon: pin.lon, zoom: pin.zoom });
  }

  // The controls come first, so that a keyboard or screen reader need not pass every pin.
  return (
    <View style={styles.screen}>
      <MapControls
        viewport={viewport}
        hidden={open !== null}
        streetsCredit={streetsCredit}
        onLocate={moveToUser}
        onCover={setCoveredBottom}
      />
      <services.MapView
        label={i18n.t('Map of changing tables')}
        camera={camera}
        markers={markersOf(pins, view, open)}
        {...savedStreets}
        user={fix}
        coveredBottom={coveredBottom}
        flag={picked ? { ...picked, label: i18n.t('The point that you picked') } : targetFlag}
        onViewportChange={onViewportChange}
        onCreditChange={setStreetsCredit}
        onMarkerPress={openPin}
        onPress={fix ? undefined : (point) => location.pick({ ...point, label: null })}
        onLongPress={(at) => contribute({ to: 'add', at })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
