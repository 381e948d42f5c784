import { middleOf } from '@changing-table/core/cities/city-box';
import { percentAnswered } from '@changing-table/core/cities/coverage';
import { boxHolds, type Box } from '@changing-table/core/geo';
import { refOf } from '@changing-table/core/osm';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../features/language/i18n.ts';
import { Button } from '../../../ui/Button.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useCoverage } from '../../city/use-coverage.ts';
import { useFeatures } from '../../frame/features.ts';
import { useStack } from '../../frame/routes.ts';

export function CityCoverage({ name, bbox }: { name: string; bbox: Box }) {
  const { tables, location } = useFeatures();
  const stack = useStack();
  const coverage = useCoverage(bbox);
  const percent = coverage ? percentAnswered(coverage) : null;

  async function openGreyTable() {
    const { fix } = location.store.getState();
    const table = await tables.nearestGrey(bbox, fix && boxHolds(bbox, fix) ? fix : middleOf(bbox));
    if (table) stack.navigate('Table', { ref: refOf(table) });
  }

  return (
    <View style={styles.city}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {name}
        </Text>
        {coverage?.total === 0 && <Text variant="detail">{i18n.t('No tables yet')}</Text>}
        {percent !== null && (
          <Text variant="strong">{i18n.t('{percent}% answered', { percent })}</Text>
        )}
      </View>
      {coverage && percent !== null && (
        <>
          <ProgressBar label={i18n.t('Tables answered in {name}', { name })} percent={percent} />
          <View style={styles.line}>
            <Text variant="detail" style={styles.words}>
              {i18n.t(
                '{total, plural, one {{known} of # table has a room} other {{known} of # tables have a room}}',
                coverage,
              )}
            </Text>
            {percent < 100 && (
              <Button
                variant="link"
                label={i18n.t('Find one to answer')}
                aria-label={i18n.t('Find one to answer in {name}', { name })}
                onPress={() => void openGreyTable()}
                style={styles.link}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  city: { gap: 12, padding: 14 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  words: { flexShrink: 1 },
  // The target stays 44 points high without making its line so.
  link: { marginVertical: -12 },
});
