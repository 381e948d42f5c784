import type { Tags } from '@changing-table/core/osm';
import { timestampOf, type History, type Version } from '../history.ts';
import type { OsmUser } from '../sign-in/accounts.ts';
import { Refusal } from './refusal.ts';

export interface Changeset {
  id: number;
  user: OsmUser;
  tags: Tags;
  written: Version[];
  /** Epoch milliseconds. It lies ahead for as long as the changeset is open. */
  closesAt: number;
}

export const IDLE_MS = 60 * 60_000;

export type Changesets = ReturnType<typeof createChangesets>;

export function createChangesets({ now, nextId }: History) {
  const all = new Map<number, Changeset>();
  const isOpen = ({ closesAt }: Changeset) => closesAt > now();

  function find(id: number): Changeset {
    const changeset = all.get(id);
    if (!changeset) throw new Refusal(404);
    return changeset;
  }

  return {
    isOpen,
    find,
    list: () => [...all.values()],

    open(user: OsmUser, tags: Tags): number {
      const id = nextId('changeset');
      all.set(id, { id, user, tags, written: [], closesAt: now() + IDLE_MS });
      return id;
    },

    /** The changeset, if this user may still write to it. */
    writable(id: number, user: OsmUser): Changeset {
      const changeset = find(id);
      if (changeset.user !== user) throw new Refusal(409, "The user doesn't own that changeset");
      if (isOpen(changeset)) return changeset;
      const closedAt = timestampOf(changeset.closesAt).replace('T', ' ').replace('Z', ' UTC');
      throw new Refusal(409, `The changeset ${id} was closed at ${closedAt}`);
    },
  };
}
