import { applyEdit, buildsOn } from '@changing-table/core/edits/edit';
import type { Venue } from '@changing-table/core/edits/venues';
import { refOf } from '@changing-table/core/osm';
import { addToPlace } from '@changing-table/core/questions/add-table';
import type { Written } from '../osm/xml.ts';
import { sameObject, targetOf, type Answer, type Progress } from './answer.ts';
import type { Answers } from './ledger.ts';

type Changes = Partial<Pick<Answer, 'progress' | 'known' | 'edit' | 'comment' | 'draft'>>;

export const QUEUED: Progress = { state: 'queued' };

export function byId(answers: Answers, id: string): Answer | undefined {
  return answers.find((answer) => answer.id === id);
}

export function amended(answers: Answers, id: string, changes: Changes): Answers {
  return answers.map((answer) => (answer.id === id ? { ...answer, ...changes } : answer));
}

/** A new point can get its real id while a question about it is open. */
export function enqueued(answers: Answers, answer: Answer): Answers {
  const addition = answers.find(({ draft }) => draft?.ref === refOf(answer.target));
  return [...answers, { ...answer, target: addition?.target ?? answer.target }];
}

/** Whether there is anything to ask of OpenStreetMap for this answer now. */
export function isDue(answer: Answer, answers: Answers): boolean {
  const { progress } = answer;
  if (progress.state === 'sent') return progress.closedAt === null;
  if (progress.state === 'queued') return !progress.lookalikes && !isHeldUp(answer, answers);
  return progress.state === 'sending';
}

/** The last earlier answer that put there something which this one saw. */
export function basisOf(answer: Answer, answers: Answers): Answer | undefined {
  return answers
    .slice(0, answers.indexOf(answer))
    .filter((earlier) => sameObject(earlier, answer) && earlier.progress.state !== 'conflict')
    .filter((earlier) => buildsOn(answer.edit, earlier.edit))
    .at(-1);
}

/** Whether it builds on an answer that may yet be sent. */
export function isHeldUp(answer: Answer, answers: Answers): boolean {
  const basis = basisOf(answer, answers);
  return basis !== undefined && basis.progress.state !== 'sent';
}

/** The write happened. Every answer about a new point now learns its id. */
export function afterWrite(answers: Answers, id: string, { id: osmId, version }: Written): Answers {
  const answer = byId(answers, id);
  if (!answer?.known || answer.progress.state !== 'sending') return answers;
  const { known, edit, progress, createdAt } = answer;
  return amended(answers, id, {
    progress: { state: 'sent', changesetId: progress.changesetId, closedAt: null },
    known: { ...known, osmId, version, editedAt: createdAt, tags: applyEdit(edit, known.tags) },
  }).map((other) =>
    edit.action === 'create' && sameObject(other, answer)
      ? { ...other, target: { ...other.target, osmId, version } }
      : other,
  );
}

/** The write did not happen, so an undo that was asked for meanwhile simply discards it. */
export function afterNoWrite(answers: Answers, id: string): Answers {
  return answers.some(({ undoes }) => undoes === id)
    ? answers.filter((answer) => answer.id !== id && answer.undoes !== id)
    : amended(answers, id, { progress: QUEUED });
}

/** The user has said which of its lookalikes a new point is, or that it is none of them. */
export function afterDecision(answers: Answers, id: string, same: Venue | null): Answers {
  const answer = byId(answers, id);
  if (answer?.kind !== 'add' || answer.progress.state !== 'queued') return answers;
  const { draft, progress, value } = answer;
  if (!draft || !progress.lookalikes) return answers;
  if (!same) {
    const declined = [...draft.declined, ...progress.lookalikes.map(refOf)];
    return amended(answers, id, { progress: QUEUED, draft: { ...draft, declined } });
  }
  const { edit, comment } = addToPlace(same.tags, value);
  return amended(answers, id, { progress: QUEUED, edit, comment, known: same }).map((other) =>
    sameObject(other, answer) ? { ...other, target: targetOf(same) } : other,
  );
}
