import { refOf } from '@changing-table/core/osm';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../features/account/vault.ts';
import { isPending, needsAttention, type Answer } from '../../../features/answers/answer.ts';
import type { Answers } from '../../../features/answers/ledger.ts';
import { isHeldUp } from '../../../features/answers/queue.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { titleOf } from '../../../features/language/kinds.ts';
import { agoText } from '../../../features/language/times.ts';
import { Badge, type Tone } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useFeatures } from '../../frame/features.ts';
import { reportUnsaved } from '../../frame/report-unsaved.ts';
import { useStack } from '../../frame/routes.ts';
import { useOpenLink } from '../../frame/use-open-link.ts';
import { conflictText, summaryOf } from './reasons.ts';
import { TakeBackButton } from './TakeBackButton.tsx';

interface Props {
  answer: Answer;
  answers: Answers;
  user: User | null;
  now: number;
}

export function AnswerRow({ answer, answers, user, now }: Props) {
  const stack = useStack();
  const { target, progress } = answer;
  const reason = reasonOf(answer, answers, user);
  const takeBack = <TakeBackButton answer={answer} answers={answers} />;

  return (
    <Row
      title={titleOf(target)}
      detail={`${summaryOf(answer)} · ${agoText(answer.createdAt, now)}`}
      onPress={() => stack.navigate('Table', { ref: refOf(target) })}
      actions={
        <>
          {!reason && takeBack}
          <Badge {...badgeOf(answer)} />
          {progress.state === 'sent' && <ChangesetLink id={progress.changesetId} />}
        </>
      }
    >
      {reason && (
        <View style={styles.below}>
          <Text
            variant="detail"
            colour={needsAttention(answer) ? 'warning' : 'muted'}
            style={styles.reason}
          >
            {reason}
          </Text>
          <View style={styles.buttons}>
            <NextStep answer={answer} />
            {takeBack}
          </View>
        </View>
      )}
    </Row>
  );
}

function NextStep({ answer: { id, progress } }: { answer: Answer }) {
  const { answers } = useFeatures();
  const stack = useStack();
  const retry = () => void answers.retry(id).catch(reportUnsaved);
  const decide = () => stack.navigate('Lookalikes', { id });

  if (progress.state === 'failed')
    return <Button variant="link" label={i18n.t('Retry')} onPress={retry} />;
  if ('lookalikes' in progress)
    return <Button variant="link" label={i18n.t('Decide')} onPress={decide} />;
  return null;
}

function ChangesetLink({ id }: { id: number }) {
  const { osmWebUrl } = useFeatures().services.config;
  const openLink = useOpenLink();
  return (
    <IconButton
      icon={ExternalLink}
      label={i18n.t('Open the changeset on OpenStreetMap')}
      onPress={() => openLink(`${osmWebUrl}/changeset/${id}`)}
      style={styles.link}
    />
  );
}

function badgeOf({ progress }: Answer): { label: string; tone: Tone } {
  return {
    queued: { label: i18n.t('Queued'), tone: 'neutral' } as const,
    sending: { label: i18n.t('Sending'), tone: 'neutral' } as const,
    sent: { label: i18n.t('Sent'), tone: 'good' } as const,
    conflict: { label: i18n.t('Conflict'), tone: 'warning' } as const,
    failed: { label: i18n.t('Failed'), tone: 'bad' } as const,
  }[progress.state];
}

function reasonOf(answer: Answer, answers: Answers, user: User | null): string | null {
  const { progress, by } = answer;
  if (progress.state === 'conflict') return conflictText(progress.conflict, answer);
  if (progress.state === 'failed') {
    return i18n.t('OpenStreetMap refused this answer: “{message}”', { message: progress.error });
  }
  if (!isPending(answer)) return null;
  if (needsAttention(answer)) return i18n.t('This place may be on the map already.');
  if (user && user.id !== by.id) {
    return i18n.t('Waiting for {name} to sign in.', { name: by.displayName });
  }
  return isHeldUp(answer, answers) ? i18n.t('Waiting for your earlier answer.') : null;
}

const styles = StyleSheet.create({
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    marginTop: -4,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, maxWidth: '100%' },
  link: { marginHorizontal: -10 },
});
