import { bearing, boxAround, distanceM, type Point } from '@changing-table/core/geo';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { directionText } from '../../features/language/measures.ts';
import { isOnSite } from '../../features/answers/on-site.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Confirm } from '../../ui/Confirm.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { useFeatures } from '../frame/features.ts';
import { PageScreen } from '../frame/PageScreen.tsx';
import { useDistanceText } from '../frame/use-distance-text.ts';
import { MarkerMap } from './MarkerMap.tsx';

interface Props {
  at: Point;
  onMove: (at: Point) => void;
  onConfirm: () => void;
}

const NUDGE_M = 5;

export function PositionStep({ at, onMove, onConfirm }: Props) {
  const fix = useStore(useFeatures().location.store, (state) => state.fix);
  const distanceText = useDistanceText();
  const { height } = useWindowDimensions();
  const [asking, setAsking] = useState(false);

  function whereText(): string {
    if (!fix) return i18n.t('Your own position is not known.');
    if (distanceM(fix, at) < 1) return i18n.t('The marker is at your position.');
    return i18n.t('The marker is {distance} {direction} of you.', {
      distance: distanceText(distanceM(fix, at)),
      direction: directionText(bearing(fix, at)),
    });
  }

  const proceed = () => (isOnSite(fix, at, Date.now()) ? onConfirm() : setAsking(true));
  return (
    <PageScreen
      title={i18n.t('Add table')}
      footer={<Button label={i18n.t('Use this position')} onPress={proceed} />}
    >
      <Text colour="muted">
        {i18n.t('Where is it? Tap the map, hold and drag the marker, or use the arrows.')}
      </Text>
      <Card style={[styles.map, { height: Math.max(200, height * 0.52) }]}>
        <MarkerMap at={at} user={fix} onMove={onMove} />
      </Card>
      <Nudges at={at} user={fix} onMove={onMove} />
      <Banner icon={MapPin} text={whereText()} />
      {asking && (
        <Confirm
          title={i18n.t('Is the marker in the right place?')}
          detail={i18n.t(
            'Your position does not show that you are there. Add only tables that you have seen yourself.',
          )}
          confirmLabel={i18n.t('Yes, it is there')}
          cancelLabel={i18n.t('Check again')}
          onConfirm={onConfirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </PageScreen>
  );
}

/** Moves the marker without a drag. */
function Nudges({ at, user, onMove }: Omit<Props, 'onConfirm'> & { user: Point | null }) {
  const [south, west, north, east] = boxAround(at, NUDGE_M);
  const moves = [
    { icon: ArrowLeft, label: i18n.t('Move the marker west'), to: { ...at, lon: west } },
    { icon: ArrowUp, label: i18n.t('Move the marker north'), to: { ...at, lat: north } },
    { icon: ArrowDown, label: i18n.t('Move the marker south'), to: { ...at, lat: south } },
    { icon: ArrowRight, label: i18n.t('Move the marker east'), to: { ...at, lon: east } },
    ...(user ? [{ icon: LocateFixed, label: i18n.t('Move the marker to me'), to: user }] : []),
  ];
  return (
    <View style={styles.nudges}>
      {moves.map(({ to: { lat, lon }, ...button }) => (
        <IconButton
          key={button.label}
          {...button}
          variant="tinted"
          onPress={() => onMove({ lat, lon })}
          style={styles.nudge}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { padding: 0, overflow: 'hidden' },
  nudges: { flexDirection: 'row', gap: 6 },
  nudge: { flexGrow: 1 },
});
