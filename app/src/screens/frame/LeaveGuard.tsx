import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { Confirm } from '../../ui/Confirm.tsx';
import { useFeatures } from './features.ts';
import { useStack } from './routes.ts';

interface Props {
  /** The question that is asked before unsaved input is lost. */
  title: string;
  unsaved: boolean;
  /** What going back does instead of leaving, on a later step of a page. */
  onBack?: () => void;
}

/** The browser's own Back arrives as a reset. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

export function LeaveGuard({ title, unsaved, onBack }: Props) {
  const { warnBeforeClosing } = useFeatures().services;
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved || onBack !== undefined, ({ data: { action } }) => {
    if (onBack && WAYS_BACK.includes(action.type)) onBack();
    else if (unsaved) setLeaving(action);
    else stack.dispatch(action);
  });
  useEffect(() => (unsaved ? warnBeforeClosing() : undefined), [unsaved, warnBeforeClosing]);

  if (!leaving) return null;
  return (
    <Confirm
      title={title}
      confirmLabel={i18n.t('Discard')}
      cancelLabel={i18n.t('Keep editing')}
      onConfirm={() => stack.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
