import { applyEdit, fits } from '@changing-table/core/edits/edit';
import { refOf, type TableRef, type Tags } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import { readTable, retag, type TaggedPlace } from '@changing-table/core/tags/read-table';
import type { Overlay, ShownTable } from '../tables/overlay.ts';
import { isPending, type Answer } from './answer.ts';
import type { Answers } from './ledger.ts';

export function overlayOf(answers: Answers): Overlay {
  const byObject = new Map<TableRef, Answer[]>();
  for (const answer of answers) {
    const ref = refOf(answer.target);
    byObject.set(ref, [...(byObject.get(ref) ?? []), answer]);
  }
  return new Map(
    Array.from(byObject, ([ref, own]) => [ref, (stored, asOf) => layOver(own, stored, asOf)]),
  );
}

/** The real ref of each point that was known by a provisional one. */
export function movedRefsOf(answers: Answers): ReadonlyMap<TableRef, TableRef> {
  return new Map(
    answers.flatMap(({ draft, target }) =>
      draft && target.osmId > 0 ? [[draft.ref, refOf(target)] as const] : [],
    ),
  );
}

function layOver(answers: Answer[], stored: Table | null, asOf: string | null): ShownTable | null {
  const pending = answers.filter(isPending);
  const answered = (tags: Tags) => pending.reduce(withAnswer, tags);

  const known = unmirrored(answers, stored, asOf);
  const clock = stored?.hours && { timeZone: stored.hours.timeZone, country: stored.hours.country };
  const table = known
    ? readTable({ ...known, tags: answered(known.tags) }, clock ? () => clock : undefined)
    : stored && retag(stored, answered(stored.tags));
  return table && { ...table, pending: pending.length > 0 };
}

/** An answer that no longer fits is going to conflict, so the pin shows the other value already. */
function withAnswer(tags: Tags, { edit }: Answer): Tags {
  // A record holds too few of its object's tags to tell that of a deletion.
  return edit.action === 'delete' || fits(edit, tags) ? applyEdit(edit, tags) : tags;
}

/** What the answers have learnt of the object, where the mirror's record cannot say as much. */
function unmirrored(
  answers: Answer[],
  stored: Table | null,
  asOf: string | null,
): TaggedPlace | null {
  const versionOf = ({ known }: Answer) => known?.version ?? -1;
  const { known, progress } = answers.reduce((a, b) => (versionOf(b) > versionOf(a) ? b : a));
  if (!known) return null;
  if (stored) return stored.version < known.version ? known : null;

  // No record means "not yet" or "not any more". OpenStreetMap's own clock tells which.
  const writtenBy = progress.state === 'sent' ? progress.closedAt : known.editedAt;
  const caughtUp = writtenBy && asOf && Date.parse(asOf) > Date.parse(writtenBy);
  return caughtUp && readTable(known) ? null : known;
}
