import { CommonActions } from '@react-navigation/native';
import type { Contribution, User } from '../../features/account/vault.ts';
import { dismissToasts } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';

const ROUTES = {
  room: 'AnswerRoom',
  wheelchair: 'AnswerWheelchair',
  changed: 'SomethingChanged',
  add: 'AddTable',
} as const;

export function routeOf({ to, ...about }: Contribution, by: User) {
  return [ROUTES[to], { ...about, by }] as const;
}

/** Opens a question or Add table, by way of Sign-in if need be. */
export function useContribute(): (contribution: Contribution) => void {
  const { account } = useFeatures();
  const stack = useStack();
  return (intent) => {
    // The last answer's Undo would lie over the new question.
    dismissToasts();
    const { user } = account.store.getState();
    if (user) stack.dispatch(CommonActions.navigate(...routeOf(intent, user)));
    else stack.navigate('SignIn', { intent });
  };
}
