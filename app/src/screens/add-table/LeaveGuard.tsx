import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { Confirm } from '../../ui/Confirm.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';

/** While this is rendered, its page is left only after a question. */
export function LeaveGuard() {
  const { warnBeforeClosing } = useFeatures().services;
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  useEffect(() => warnBeforeClosing(), [warnBeforeClosing]);

  if (!leaving) return null;
  return (
    <Confirm
      title={i18n.t('Discard this table?')}
      detail={i18n.t('What you have entered is not saved yet.')}
      confirmLabel={i18n.t('Discard')}
      cancelLabel={i18n.t('Keep editing')}
      onConfirm={() => stack.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
