import { useState } from 'react';
import type { Answer } from '../../../features/answers/answer.ts';
import type { Answers } from '../../../features/answers/ledger.ts';
import { canTakeBack, mayBeWritten, withDependants } from '../../../features/answers/undo.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { Button } from '../../../ui/Button.tsx';
import { Confirm } from '../../../ui/Confirm.tsx';
import { useFeatures } from '../../frame/features.ts';
import { reportUnsaved } from '../../frame/report-unsaved.ts';

/** Asks first: a slip of the thumb in a list would lose an answer, or edit the public map. */
export function TakeBackButton({ answer, answers }: { answer: Answer; answers: Answers }) {
  const { takeBack } = useFeatures().answers;
  const [asking, setAsking] = useState(false);
  if (!canTakeBack(answer, answers)) return null;

  const written = mayBeWritten(answer);
  const label = written ? i18n.t('Undo') : i18n.t('Discard');
  return (
    <>
      <Button variant="link" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={
            written ? i18n.t('Undo this answer on OpenStreetMap?') : i18n.t('Discard this answer?')
          }
          detail={othersText(withDependants(answer, answers).length - 1)}
          confirmLabel={label}
          cancelLabel={i18n.t('Keep it')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            takeBack(answer.id).catch(reportUnsaved);
          }}
        />
      )}
    </>
  );
}

function othersText(count: number): string | undefined {
  if (count === 0) return undefined;
  return i18n.t(
    '{count, plural, one {# later answer builds on it and goes with it.} other {# later answers build on it and go with it.}}',
    { count },
  );
}
