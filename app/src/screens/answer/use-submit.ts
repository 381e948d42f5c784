import { isDone } from '@changing-table/core/edits/edit';
import type { Answer, AnyReply } from '../../features/answers/answer.ts';
import { i18n } from '../../features/language/i18n.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';
import { reportUnsaved } from '../frame/report-unsaved.ts';
import { useStack } from '../frame/routes.ts';
import type { QuestionProps } from './with-seen-table.tsx';

/** Stores the reply and closes the question. If it cannot be stored, it rejects and stays. */
export function useSubmit({ table, by }: QuestionProps): (reply: AnyReply) => Promise<void> {
  const { answers } = useFeatures();
  const stack = useStack();
  const thank = useThanks();

  return async (reply) => {
    if (isDone(reply.edit, table.tags)) showToast(i18n.t('Thank you. That is already recorded.'));
    else thank(await answers.answer(by, table, reply));

    if (!stack.isFocused()) return;
    if (reply.kind === 'gone') stack.popToTop();
    else stack.goBack();
  };
}

export function useThanks(): (answer: Answer) => void {
  const { answers } = useFeatures();
  return ({ id }) => {
    const undo = () =>
      void answers.takeBack(id).then(() => showToast(i18n.t('Answer undone')), reportUnsaved);
    showToast(i18n.t('Thank you. Your answer is saved.'), {
      action: { label: i18n.t('Undo'), onPress: undo },
    });
  };
}
