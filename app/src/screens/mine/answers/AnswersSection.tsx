import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isPending } from '../../../features/answers/answer.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { Button } from '../../../ui/Button.tsx';
import { List } from '../../../ui/Card.tsx';
import { IconDisc } from '../../../ui/Notice.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Section } from '../../../ui/Section.tsx';
import { useFeatures } from '../../frame/features.ts';
import { useNow } from '../../frame/use-now.ts';
import { AnswerRow } from './AnswerRow.tsx';
import { PauseBanner } from './PauseBanner.tsx';

const AT_FIRST = 5;
const MORE = 20;

export function AnswersSection() {
  const features = useFeatures();
  const { answers, pause } = useStore(features.answers.store);
  const user = useStore(features.account.store, (state) => state.user);
  const [count, setCount] = useState(AT_FIRST);
  const now = useNow();

  // However old it is, an answer that may yet be sent is never folded away.
  const shown = [...answers]
    .reverse()
    .filter((one, index) => index < count || isPending(one) || one.progress.state === 'failed');
  const holdUp = user ? pause : 'unauthorised';

  return (
    <Section title={i18n.t('My answers')}>
      {holdUp && answers.some(isPending) && <PauseBanner pause={holdUp} />}
      <List>
        {answers.length === 0 && (
          <Row
            leading={<IconDisc glyph={MessageCircleQuestionMark} />}
            title={i18n.t('No answers yet')}
            detail={i18n.t('Open a grey pin and say which room its table is in.')}
          />
        )}
        {shown.map((answer) => (
          <AnswerRow key={answer.id} answer={answer} answers={answers} user={user} now={now} />
        ))}
      </List>
      {shown.length < answers.length && (
        <Button
          variant="link"
          label={i18n.t('Show older answers')}
          onPress={() => setCount(shown.length + MORE)}
        />
      )}
    </Section>
  );
}
