import { lengthOf } from '@changing-table/core/search/text';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { i18n } from '../../../features/language/i18n.ts';
import { fitLabel, MAX_LABEL_LENGTH } from '../../../features/places/label.ts';
import { Button } from '../../../ui/Button.tsx';
import { Confirm } from '../../../ui/Confirm.tsx';
import { Field } from '../../../ui/Field.tsx';
import { useFeatures } from '../../frame/features.ts';
import { PageScreen } from '../../frame/PageScreen.tsx';
import { reportUnsaved } from '../../frame/report-unsaved.ts';
import { useStack, type ScreenProps } from '../../frame/routes.ts';

export function RenamePlacePage({ route }: ScreenProps<'RenamePlace'>) {
  const { place } = route.params;
  const { places } = useFeatures();
  const stack = useStack();
  const [text, setText] = useState(place.label);
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const stored = useRef(false);
  const label = fitLabel(text);

  usePreventRemove(label !== '' && label !== place.label, ({ data: { action } }) =>
    stored.current ? stack.dispatch(action) : setLeaving(action),
  );

  function save() {
    setTried(true);
    if (!label) return;
    places.rename(place.id, label).then(() => {
      stored.current = true;
      if (stack.isFocused()) stack.goBack();
    }, reportUnsaved);
  }

  return (
    <PageScreen
      title={i18n.t('Rename place')}
      footer={<Button label={i18n.t('Save')} onPress={save} />}
    >
      <Field
        label={i18n.t('Name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        error={tried && !label ? i18n.t('Give the place a name.') : null}
        hint={
          lengthOf(text.trim()) > MAX_LABEL_LENGTH
            ? i18n.t('This will be shortened to “{label}”.', { label })
            : i18n.t('Up to {count} characters.', { count: MAX_LABEL_LENGTH })
        }
      />
      {leaving && (
        <Confirm
          title={i18n.t('Discard the new name?')}
          confirmLabel={i18n.t('Discard')}
          cancelLabel={i18n.t('Keep editing')}
          onConfirm={() => stack.dispatch(leaving)}
          onCancel={() => setLeaving(null)}
        />
      )}
    </PageScreen>
  );
}
