import { boxHolds, type Point } from '@changing-table/core/geo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import type { Fix } from '../../services.ts';
import type { Viewport } from '../../ui/map-view.ts';
import { useSavedStreets } from '../city/use-saved-streets.ts';
import { useFeatures } from '../frame/features.ts';
import { MapCredit } from '../map/MapCredit.tsx';

interface Props {
  at: Point;
  user: Fix | null;
  onMove: (at: Point) => void;
}

const BUILDING_ZOOM = 17;
const CREDIT_HEIGHT = 28;

export function MarkerMap({ at, user, onMove }: Props) {
  const { MapView } = useFeatures().services;
  const [camera, setCamera] = useState({ ...at, zoom: BUILDING_ZOOM });
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [followed, setFollowed] = useState(at);
  const [streetsCredit, setStreetsCredit] = useState<string>();
  const savedStreets = useSavedStreets(viewport);

  if (at !== followed) {
    setFollowed(at);
    if (viewport && !boxHolds(viewport.box, at)) setCamera({ ...at, zoom: viewport.zoom });
  }

  return (
    <>
      <MapView
        label={i18n.t('Map for placing the table')}
        camera={camera}
        markers={[]}
        user={user}
        flag={{ ...at, label: i18n.t('The new table'), onDrag: onMove }}
        onViewportChange={setViewport}
        onCreditChange={setStreetsCredit}
        onPress={onMove}
        coveredBottom={CREDIT_HEIGHT}
        {...savedStreets}
      />
      <View style={styles.credit}>
        <MapCredit streetsCredit={streetsCredit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 8,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
