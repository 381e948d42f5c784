import { openAmenities, type AmenityAnswers } from '@changing-table/core/questions/add-table';
import type { Tags } from '@changing-table/core/osm';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { Section } from '../../ui/Section.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Text } from '../../ui/Text.tsx';
import { limitedText, wheelchairOptions } from '../answer/words.ts';

interface Props {
  /** What the place records already is not asked. */
  tags: Tags;
  values: AmenityAnswers;
  onChange: (changes: AmenityAnswers) => void;
}

export function AmenityFields({ tags, values, onChange }: Props) {
  const keys = openAmenities(tags);
  if (keys.length === 0) return null;

  const labels = {
    wheelchair: i18n.t('Wheelchair access to the whole place'),
    kids_area: i18n.t('Play corner'),
    highchair: i18n.t('High chair'),
  };
  const options = [...wheelchairOptions(), { value: undefined, label: i18n.t('Not sure') }];
  return (
    <Section title={i18n.t('If you know')}>
      {keys.map((key) => (
        <View key={key} style={styles.field}>
          <Text variant="label" aria-hidden>
            {labels[key]}
          </Text>
          <Segmented
            label={labels[key]}
            options={options.filter(({ value }) => key === 'wheelchair' || value !== 'limited')}
            value={values[key]}
            onChange={(value) => onChange({ [key]: value })}
          />
          {key === 'wheelchair' && <Text variant="detail">{limitedText()}</Text>}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, marginBottom: 8 } });
