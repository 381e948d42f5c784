import type { Point } from '@changing-table/core/geo';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../app/src/ui/Button.tsx';
import { Text } from '../../app/src/ui/Text.tsx';
import { useTheme } from '../../app/src/ui/theme.ts';
import type { PretendLocation } from './pretend-location.ts';

interface Props {
  pretend: PretendLocation;
  mapCentre: () => Point;
  extra: ReactNode;
}

/** It takes its own room above the app, so it covers nothing. */
export function SampleStrip({ pretend: { store }, mapCentre, extra }: Props) {
  const theme = useTheme();
  const [open, setOpen] = useState(false);
  const { denied } = useStore(store);
  const actions = {
    'Move to map centre': () => store.setState({ movedTo: mapCentre() }),
    'Go home': () => store.setState({ movedTo: null }),
    [denied ? 'Allow' : 'Deny']: () => store.setState({ denied: !denied }),
  };

  return (
    <SafeAreaView edges={['top']} style={{ backgroundColor: theme.sunken }}>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <Text variant="caption">Sample data, pretend location</Text>
        <Text variant="caption" colour="action">
          {open ? 'Hide tools' : 'Show tools'}
        </Text>
      </Pressable>
      {open && (
        <>
          <View style={styles.row}>
            {Object.entries(actions).map(([label, act]) => (
              <Button key={label} variant="tinted" small label={label} onPress={act} />
            ))}
          </View>
          {extra}
        </>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, padding: 5 },
});
