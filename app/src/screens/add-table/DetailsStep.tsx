import type { Venue } from '@changing-table/core/edits/venues';
import {
  NEW_PLACE_KINDS,
  type NewPlaceKind,
  type NewTable,
} from '@changing-table/core/questions/add-table';
import { LONGEST_NAME, readPlaceName } from '@changing-table/core/questions/place-name';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { kindText } from '../../features/language/kinds.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Choice } from '../../ui/Choice.tsx';
import { Field } from '../../ui/Field.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SubmitButton } from '../answer/SubmitButton.tsx';
import { publishedText, roomOptions } from '../answer/words.ts';
import { PageScreen } from '../frame/PageScreen.tsx';
import { AmenityFields } from './AmenityFields.tsx';
import { venueTitle } from './venue-text.ts';

export interface Form extends Partial<NewTable> {
  kind?: NewPlaceKind;
  typedName?: string;
}

interface Props {
  /** Null is a new place. */
  venue: Venue | null;
  form: Form;
  onChange: (changes: Form) => void;
  onSave: (place: Venue | { kind: NewPlaceKind; name: string }, table: NewTable) => Promise<void>;
}

export function DetailsStep({ venue, form, onChange, onSave }: Props) {
  const { kind, typedName = '', room, ...amenities } = form;
  const { name, length } = readPlaceName(typedName);
  const [tried, setTried] = useState(false);

  const tooLong =
    !venue && length > LONGEST_NAME
      ? i18n.t('The name has {length} characters. The most is {most}.', {
          length,
          most: LONGEST_NAME,
        })
      : null;
  const place = venue ?? (kind && { kind, name });
  const problem = [
    !place && i18n.t('Choose what kind of place it is.'),
    tooLong,
    !room && i18n.t('Choose the room that the table is in.'),
  ].find(Boolean);

  async function save() {
    setTried(true);
    if (place && room && !tooLong) await onSave(place, { room, ...amenities });
  }

  const footer = (
    <>
      {tried && problem ? (
        <Text key={problem} role="alert" variant="detail" colour="red">
          {problem}
        </Text>
      ) : (
        <Text variant="detail">{publishedText()}</Text>
      )}
      <SubmitButton label={i18n.t('Save')} onSubmit={save} />
    </>
  );
  const roomQuestion = i18n.t('Which room is the changing table in?');
  return (
    <PageScreen title={i18n.t('Add table')} footer={footer}>
      {venue ? (
        <Text variant="strong" colour="muted">
          {venueTitle(venue)}
        </Text>
      ) : (
        <>
          <KindField kind={kind} onChange={onChange} />
          <Field
            label={i18n.t('Name (optional)')}
            hint={i18n.t('As on its sign. Leave it empty if it has none.')}
            error={tooLong}
            value={typedName}
            onChangeText={(text) => onChange({ typedName: text })}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </>
      )}
      <Section title={roomQuestion}>
        <Choice
          label={roomQuestion}
          options={roomOptions()}
          value={room}
          onChange={(value) => onChange({ room: value })}
        />
      </Section>
      <AmenityFields tags={venue?.tags ?? {}} values={amenities} onChange={onChange} />
    </PageScreen>
  );
}

function KindField({ kind, onChange }: Pick<Form, 'kind'> & Pick<Props, 'onChange'>) {
  const question = i18n.t('What kind of place is it?');
  return (
    <Section title={question}>
      <View role="radiogroup" aria-label={question} style={styles.kinds}>
        {NEW_PLACE_KINDS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={kindText(value) ?? value}
            checked={value === kind}
            onPress={() => onChange({ kind: value })}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 8 },
});
