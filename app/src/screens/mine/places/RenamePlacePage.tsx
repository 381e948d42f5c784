import { lengthOf } from '@changing-table/core/search/text';
import { useEffect, useState } from 'react';
import { i18n } from '../../../features/language/i18n.ts';
import { fitLabel, MAX_LABEL_LENGTH } from '../../../features/places/label.ts';
import { Button } from '../../../ui/Button.tsx';
import { Field } from '../../../ui/Field.tsx';
import { useFeatures } from '../../frame/features.ts';
import { LeaveGuard } from '../../frame/LeaveGuard.tsx';
import { PageScreen } from '../../frame/PageScreen.tsx';
import { reportUnsaved } from '../../frame/report-unsaved.ts';
import { useStack, type ScreenProps } from '../../frame/routes.ts';

export function RenamePlacePage({ route }: ScreenProps<'RenamePlace'>) {
  const { place } = route.params;
  const { places } = useFeatures();
  const stack = useStack();
  const [text, setText] = useState(place.label);
  const [tried, setTried] = useState(false);
  const [saved, setSaved] = useState(false);
  const label = fitLabel(text);

  useEffect(() => {
    if (saved) stack.goBack();
  }, [saved, stack]);

  function save() {
    setTried(true);
    if (!label) return;
    places.rename(place.id, label).then(() => setSaved(true), reportUnsaved);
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
      <LeaveGuard
        title={i18n.t('Discard the new name?')}
        unsaved={!saved && label !== '' && label !== place.label}
      />
    </PageScreen>
  );
}
