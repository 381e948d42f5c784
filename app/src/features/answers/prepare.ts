import { conflictOf } from '@changing-table/core/edits/conflict';
import { applyEdit, completed, type Edit } from '@changing-table/core/edits/edit';
import { mayDuplicate } from '@changing-table/core/edits/venues';
import { refOf, type OsmElement, type Tags } from '@changing-table/core/osm';
import type { Reader } from '../osm/reader.ts';
import { OsmError } from '../osm/refusal.ts';
import { sameObject, type Answer, type Progress } from './answer.ts';
import type { Answers } from './ledger.ts';

/** The whole object to write, or else where the answer stands without a write. */
type Plan = Pick<Answer, 'known'> & ({ element: OsmElement; edit: Edit } | { progress: Progress });

/** Holds an answer against the map as it is now. */
export async function prepare(answer: Answer, answers: Answers, reader: Reader): Promise<Plan> {
  const { edit, target } = answer;
  if (edit.action === 'create') return prepareNewPoint(answer, edit.tags, reader);

  const knownVersion = answers
    .filter((other) => sameObject(other, answer))
    .reduce((newest, { known }) => Math.max(newest, known?.version ?? 0), 0);
  const newestVersion = Math.max(knownVersion, target.version);

  // Reads come from a copy that can lag behind our own last write, which is no conflict.
  const found = await reader.object(target);
  if (typeof found === 'string') {
    if (found === 'unknown' && knownVersion > 0) throw new OsmError('busy');
    const known = { ...target, version: newestVersion + 1, editedAt: answer.createdAt, tags: {} };
    return { known, progress: { state: 'conflict', conflict: 'deleted' } };
  }
  const { element, place: known } = found;
  if (known.version < newestVersion) throw new OsmError('busy');

  const conflict = conflictOf(edit, target, known);
  if (conflict) return { known, progress: { state: 'conflict', conflict } };
  return {
    known,
    edit: completed(edit, known.tags),
    element: { ...element, tags: applyEdit(edit, known.tags) },
  };
}

async function prepareNewPoint(answer: Answer, tags: Tags, reader: Reader): Promise<Plan> {
  const { edit, target, known, draft, createdAt: timestamp } = answer;
  const lookalikes = (await reader.venues(target)).filter(
    (venue) => !draft?.declined.includes(refOf(venue)) && mayDuplicate(target, tags, venue),
  );
  if (lookalikes.length > 0) return { known, progress: { state: 'queued', lookalikes } };
  const { osmId: id, version, lat, lon } = target;
  return { known, edit, element: { type: 'node', id, version, timestamp, lat, lon, tags } };
}
