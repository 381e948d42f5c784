import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { needsAttention } from '../../features/answers/answer.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';
import { pauseText } from '../mine/answers/reasons.ts';

/** Mounted once, in the stack's first route. It draws nothing. */
export function Contributions() {
  useResumedSignIn();
  useOutboxToasts();
  return null;
}

/** Puts back the screens from which a sign-in began in an earlier run of the app. */
function useResumedSignIn(): void {
  const { account } = useFeatures();
  const stack = useStack();
  const intent = useStore(account.store, ({ resumed }) => resumed);
  const top = useNavigationState(({ routes }) => routes.at(-1)?.name);

  useEffect(() => {
    if (!intent) return;
    // One screen to a turn, so that each gets its own entry in a browser's history.
    const turn = setTimeout(() => {
      if ('ref' in intent && top !== 'Table') return stack.navigate('Table', { ref: intent.ref });
      if (intent.to === 'settings' && top !== 'Settings') return stack.navigate('Settings');
      if (intent.to === 'mine') stack.popTo('Tabs', { screen: 'Mine' });
      account.tookUpResumed();
      stack.navigate('SignIn', { intent });
    });
    return () => clearTimeout(turn);
  }, [account, stack, intent, top]);
}

/** Answers are sent out of sight, so whatever needs the user has to speak up. */
function useOutboxToasts(): void {
  const { account, answers } = useFeatures();
  const stack = useStack();

  useEffect(() => {
    const action = () => ({
      label: i18n.t('Show'),
      onPress: () => stack.popTo('Tabs', { screen: 'Mine' }),
    });
    return answers.store.subscribe((now, before) => {
      const known = new Set(before.answers.filter(needsAttention).map(({ id }) => id));
      const stuck = now.answers.find((answer) => needsAttention(answer) && !known.has(answer.id));
      if (stuck) {
        const place = titleOf(stuck.target);
        showToast(i18n.t('Your answer about {place} was not sent', { place }), {
          action: action(),
        });
      }
      const { pause } = now;
      if (pause !== before.pause && (pause === 'terms' || pause === 'blocked')) {
        showToast(pauseText(pause), { action: action() });
      }
    });
  }, [answers, stack]);

  useEffect(
    () =>
      account.store.subscribe(({ problem }, before) => {
        if (problem !== 'revoked' || before.problem === 'revoked') return;
        const signIn = () => stack.navigate('SignIn', { intent: { to: 'mine' } });
        showToast(i18n.t('Sign in again to send your answers'), {
          action: { label: i18n.t('Sign in'), onPress: signIn },
        });
      }),
    [account, stack],
  );
}
