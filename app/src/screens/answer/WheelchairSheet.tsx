import { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import type { Table } from '@changing-table/core/table';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { QuestionSheet } from './QuestionSheet.tsx';
import { useSubmit } from './use-submit.ts';
import type { QuestionProps } from './with-seen-table.tsx';
import { limitedText, wheelchairOptions } from './words.ts';

export function WheelchairSheet({ table, by }: QuestionProps) {
  const submit = useSubmit({ table, by });
  const [helping, setHelping] = useState(false);
  return (
    <QuestionSheet
      about={table}
      {...wordingOf(table)}
      options={wheelchairOptions().map((option) =>
        option.value === table.wheelchair
          ? { ...option, detail: i18n.t('Recorded so far') }
          : option,
      )}
      onSubmit={(value) => submit(answerWheelchair(table.tags, value))}
    >
      <View>
        <Button
          variant="link"
          icon={Info}
          label={i18n.t('What does “limited” mean?')}
          aria-expanded={helping}
          onPress={() => setHelping(!helping)}
          style={styles.help}
        />
        {helping && <Text>{limitedText()}</Text>}
      </View>
    </QuestionSheet>
  );
}

function wordingOf({ kind, name }: Table) {
  if (kind === 'amenity=toilets') {
    return {
      title: i18n.t('Are these toilets wheelchair accessible?'),
      subtitle: i18n.t('Yes means no steps, a wide door and room to turn.'),
    };
  }
  return {
    title: name
      ? i18n.t('Is {place} wheelchair accessible?', { place: name })
      : i18n.t('Is this place wheelchair accessible?'),
    subtitle: i18n.t('This is about the whole place, not only its toilet.'),
  };
}

const styles = StyleSheet.create({ help: { alignSelf: 'flex-start' } });
