import type { Found } from '@changing-table/core/nearest';
import { StyleSheet, View } from 'react-native';
import { visitNotes, type Note } from '../../features/language/visit.ts';
import { Text } from '../../ui/Text.tsx';
import { useFeatures } from '../frame/features.ts';

/** A row's second line: how it begins, then what else decides a visit. It wraps between notes. */
export function TableSummary({ start, found }: { start: string; found: Found }) {
  const { tables } = useFeatures();
  const notes: Note[] = [{ text: start }, ...visitNotes(found, tables.now())];
  return (
    <View style={styles.notes}>
      {notes.map(({ text, warns }, index) => (
        <Text key={text} variant="detail" style={styles.note}>
          {warns ? (
            <Text variant="label" colour="warning">
              {text}
            </Text>
          ) : (
            text
          )}
          {index < notes.length - 1 && ' · '}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap' },
  note: { maxWidth: '100%' },
});
