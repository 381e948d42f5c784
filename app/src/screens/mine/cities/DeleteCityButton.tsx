import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { i18n } from '../../../features/language/i18n.ts';
import { Confirm } from '../../../ui/Confirm.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useFeatures } from '../../frame/features.ts';
import { reportUnsaved } from '../../frame/report-unsaved.ts';

export function DeleteCityButton({ id, name }: { id: string; name: string }) {
  const { cities } = useFeatures();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={i18n.t('Delete {name}', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={i18n.t('Delete {name}?', { name })}
          detail={i18n.t('Its streets will no longer show offline. Tables and your answers stay.')}
          confirmLabel={i18n.t('Delete')}
          cancelLabel={i18n.t('Keep')}
          onConfirm={() => {
            setAsking(false);
            cities.remove(id).catch(reportUnsaved);
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
