import type { Conflict } from '@changing-table/core/edits/conflict';
import type { Venue } from '@changing-table/core/edits/venues';
import type { TableRef } from '@changing-table/core/osm';
import type { addToPlace } from '@changing-table/core/questions/add-table';
import type { answerAnotherRoom } from '@changing-table/core/questions/another-room';
import type { answerGone } from '@changing-table/core/questions/gone';
import type { answerGoneFromRoom } from '@changing-table/core/questions/gone-from-room';
import type { answerRoom } from '@changing-table/core/questions/room';
import type { answerWheelchair } from '@changing-table/core/questions/wheelchair';
import type { Table } from '@changing-table/core/table';
import type { TaggedPlace } from '@changing-table/core/tags/read-table';
import type { User } from '../account/vault.ts';

export type AnyReply = ReturnType<
  | typeof answerRoom
  | typeof answerAnotherRoom
  | typeof answerGoneFromRoom
  | typeof answerGone
  | typeof answerWheelchair
  | typeof addToPlace
>;

/** The object that an answer is about, as the user saw it. */
export type Target = Pick<Table, 'osmType' | 'osmId' | 'lat' | 'lon' | 'version' | 'name' | 'kind'>;

export type Progress =
  /** With lookalikes, it waits for the user to say whether one of them is the same place. */
  | { state: 'queued'; lookalikes?: Venue[] }
  /** The write may or may not have happened. Only its changeset can tell. */
  | { state: 'sending'; changesetId: number }
  | { state: 'sent'; changesetId: number; closedAt: string | null }
  | { state: 'conflict'; conflict: Conflict }
  | { state: 'failed'; error: string };

/** Stored as JSON, so a change to this shape needs a migration. */
export type Answer = AnyReply & {
  id: string;
  createdAt: string;
  by: User;
  target: Target;
  progress: Progress;
  /** The object as OpenStreetMap last had it, if it was read or written. A deleted one has no tags. */
  known?: TaggedPlace;
  /** Of a new point: its ref until it had a real one, and the venues that it is not. */
  draft?: { ref: TableRef; declined: TableRef[] };
  /** The id of the answer that this one reverses. */
  undoes?: string;
};

export function targetOf({ osmType, osmId, lat, lon, version, name, kind }: Target): Target {
  return { osmType, osmId, lat, lon, version, name, kind };
}

export function isPending({ progress }: Answer): boolean {
  return progress.state === 'queued' || progress.state === 'sending';
}

/** Whether it has stopped short of being sent, for a reason that the user should hear. */
export function needsAttention({ progress }: Answer): boolean {
  return progress.state === 'conflict' || progress.state === 'failed' || 'lookalikes' in progress;
}

export function sameObject({ target: one }: Answer, { target: other }: Answer): boolean {
  return one.osmId === other.osmId && one.osmType === other.osmType;
}
