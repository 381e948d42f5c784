import type { Filters } from '@changing-table/core/filters';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Blocks from 'lucide-react-native/icons/blocks';
import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, StyleSheet } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { Chip } from '../../ui/Chip.tsx';
import { useSetting } from '../frame/use-setting.ts';

export function FilterChips({ overMap }: { overMap?: boolean }) {
  const [filters, setFilters] = useSetting('filters');
  const { accessible, includingLimited, playCorner, highChair } = filters;
  const change = (changes: Partial<Filters>) => setFilters({ ...filters, ...changes });

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={i18n.t('Filters')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon={Accessibility}
        label={i18n.t('Accessible')}
        checked={accessible}
        onPress={() => change({ accessible: !accessible, includingLimited: false })}
        onLongPress={() => change({ accessible: true, includingLimited: !includingLimited })}
        overMap={overMap}
      />
      {accessible && (
        <Chip
          icon={Plus}
          label={i18n.t('Include limited')}
          checked={includingLimited}
          onPress={() => change({ includingLimited: !includingLimited })}
          overMap={overMap}
        />
      )}
      <Chip
        icon={Blocks}
        label={i18n.t('Play corner')}
        checked={playCorner}
        onPress={() => change({ playCorner: !playCorner })}
        overMap={overMap}
      />
      <Chip
        icon={Baby}
        label={i18n.t('High chair')}
        checked={highChair}
        onPress={() => change({ highChair: !highChair })}
        overMap={overMap}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches past its place, so that neither a shadow nor a chip on its way out is cut off.
  strip: { flexGrow: 0, marginHorizontal: -12, marginVertical: -6 },
  chips: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
});
