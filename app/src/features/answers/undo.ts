import { reversed } from '@changing-table/core/edits/edit';
import { sameObject, type Answer } from './answer.ts';
import type { Answers } from './ledger.ts';
import { basisOf, byId, QUEUED } from './queue.ts';

export type Stamp = () => Pick<Answer, 'id' | 'createdAt'>;

export function mayBeWritten({ progress }: Answer): boolean {
  return progress.state === 'sending' || progress.state === 'sent';
}

/** An answer is reversed only once, and a reversal is not reversed: the question is asked anew. */
export function canTakeBack(answer: Answer, answers: Answers): boolean {
  if (!mayBeWritten(answer)) return true;
  const isReversal = answer.undoes !== undefined || answer.edit.action === 'delete';
  return !isReversal && !answers.some(({ undoes }) => undoes === answer.id);
}

/** The answer and the later ones that would make no sense without it, oldest first. */
export function withDependants(answer: Answer, answers: Answers): Answer[] {
  const chain = [answer];
  for (const later of answers.filter((other) => sameObject(other, answer))) {
    const basis = basisOf(later, answers);
    if (basis && chain.includes(basis)) chain.push(later);
  }
  return chain.filter((one) => one === answer || (!one.undoes && canTakeBack(one, answers)));
}

/** Discards what was not written, and queues the reverse of what may have been, newest first. */
export function takenBack(answers: Answers, id: string, stamp: Stamp): Answers {
  const answer = byId(answers, id);
  if (!answer || !canTakeBack(answer, answers)) return answers;
  const chain = withDependants(answer, answers).reverse();
  return [
    ...answers.filter((other) => !chain.includes(other) || mayBeWritten(other)),
    ...chain.filter(mayBeWritten).map((one) => ({ ...reversalOf(one, stamp), undoes: one.id })),
  ];
}

export function reversalOf(answer: Answer, stamp: Stamp): Answer {
  return {
    ...answer,
    ...stamp(),
    comment: `Undo: ${answer.comment}`,
    edit: reversed(answer.edit),
    progress: QUEUED,
    known: undefined,
    draft: undefined,
  };
}
