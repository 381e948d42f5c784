import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { appLink } from '../../app/src/features/glance/app-link.ts';
import { frameAt, type NearestSnapshot } from '../../app/src/features/glance/snapshot.ts';
import type { GlanceSurfaces } from '../../app/src/features/glance/surfaces.ts';
import { STALE_AFTER_MS } from '../../app/src/features/glance/timeline.ts';
import { Button } from '../../app/src/ui/Button.tsx';
import { Disc } from '../../app/src/ui/Pin.tsx';
import { Text } from '../../app/src/ui/Text.tsx';
import { floating, RADIUS, READABLE_WIDTH, useTheme } from '../../app/src/ui/theme.ts';
import { Touchable } from '../../app/src/ui/Touchable.tsx';

/** Stands in for a phone's widgets in the browser, and shows the snapshot that they would get. */
export function createWidgetPreview() {
  const store = createStore<{ snapshot: NearestSnapshot | null }>(() => ({ snapshot: null }));

  const glance: GlanceSurfaces = {
    show: async (snapshot) => store.setState({ snapshot }),
    fence: {
      isAllowed: async () => true,
      request: async () => true,
      moveTo: async () => {},
      remove: async () => {},
    },
  };

  function Preview() {
    const { snapshot } = useStore(store);
    return snapshot && <Surfaces snapshot={snapshot} />;
  }

  return { glance, Preview };
}

function Surfaces({ snapshot }: { snapshot: NearestSnapshot }) {
  const theme = useTheme();
  const [later, setLater] = useState(false);
  const frame = frameAt(snapshot, Date.parse(snapshot.computedAt) + (later ? STALE_AFTER_MS : 0));
  const doubtful = frame.mark === 'warning';

  return (
    <View style={styles.surfaces}>
      <Touchable
        role="link"
        aria-label="Widget preview"
        style={[styles.widget, floating(theme)]}
        onPress={() => location.assign(snapshot.link.replace(appLink(''), '/'))}
      >
        <View style={styles.headline}>
          {frame.mark === 'tick' && <Disc colour="green" />}
          <Text variant="title" colour={doubtful ? 'muted' : 'text'}>
            {frame.distance}
          </Text>
        </View>
        <Text variant="strong" colour={doubtful ? 'muted' : 'text'} numberOfLines={2}>
          {frame.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {frame.detail}
        </Text>
        <Text variant="caption" colour={doubtful ? 'warning' : 'muted'} style={styles.status}>
          {frame.status}
        </Text>
      </Touchable>
      <View style={styles.aside}>
        <Text variant="caption">Siri: “{frame.spoken}”</Text>
        <Button
          variant="tinted"
          small
          label={later ? 'Back to now' : '15 minutes later'}
          onPress={() => setLater(!later)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surfaces: {
    alignSelf: 'center',
    flexDirection: 'row',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    gap: 12,
    padding: 12,
  },
  widget: { width: 170, minHeight: 170, gap: 4, padding: 14, borderRadius: RADIUS.sheet },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { marginTop: 'auto' },
  aside: { flex: 1, justifyContent: 'space-between', gap: 8 },
});
