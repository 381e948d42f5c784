import { toOsmPrecision } from '@changing-table/core/centre';
import { partRefsOf, refOfElement } from '@changing-table/core/element-refs';
import type { OsmType } from '@changing-table/core/osm';
import type { Draft, History, Version } from '../history.ts';
import type { OsmUser } from '../sign-in/accounts.ts';
import { unparsable, type Body } from './body.ts';
import { IDLE_MS, type Changesets } from './changesets.ts';
import { Refusal } from './refusal.ts';

const TITLES = { node: 'Node', way: 'Way', relation: 'Relation' };

/** The single-object writes. Each replaces the whole object with what was sent. */
export function createWrites(history: History, changesets: Changesets) {
  function commit(draft: Draft, body: Body, user: OsmUser): void {
    if (!body.changeset) throw new Refusal(409, 'You need to supply a changeset');
    const changeset = changesets.writable(body.changeset, user);
    if (draft.visible === false) checkUnused(draft);
    else checkParts(draft, body);
    const author = { changeset: changeset.id, user: user.name, uid: user.id };
    changeset.written.push(...history.commit([draft], author));
    changeset.closesAt = history.now() + IDLE_MS;
  }

  function checkParts(draft: Draft, { nd, member }: Body): void {
    const parts = [...nd.map((ref) => ({ type: 'node', ref }) as const), ...member];
    const missing = parts.find(({ type, ref }) => !history.latest(`${type}/${ref}`)?.visible);
    if (missing) throw unmet(draft, `requires the ${missing.type}s with id in ${missing.ref}`);
    if (draft.type === 'way' && draft.nodes.length === 0) {
      throw unmet(draft, 'must have at least one node');
    }
  }

  function checkUnused(draft: Draft): void {
    const ref = refOfElement(draft);
    const user = history
      .view()
      .all()
      .find((other) => partRefsOf(other).includes(ref));
    if (user) throw unmet(draft, `is still used by ${user.type}s ${user.id}.`);
  }

  /** The version is checked before the changeset is, as the real service does. */
  function current(type: OsmType, id: number, body: Body): Version {
    if (body.version === undefined) throw unparsable(type, 'Version is required when updating');
    if (body.id !== id) throw new Refusal(400, 'The id in the url is not the same as in the xml');
    const latest = history.latest(`${type}/${id}`);
    if (!latest) throw new Refusal(404);
    if (latest.version === body.version) return latest;
    const versions = `Provided ${body.version}, server had: ${latest.version}`;
    throw new Refusal(409, `Version mismatch: ${versions} of ${TITLES[type]} ${id}`);
  }

  return {
    /** Gives the new id. */
    create(type: OsmType, body: Body, user: OsmUser): number {
      const id = history.nextId(type);
      commit(draftOf(type, id, body), body, user);
      return id;
    },

    /** Gives the new version. Updating a deleted object brings it back. */
    update(type: OsmType, id: number, body: Body, user: OsmUser): number {
      const { version } = current(type, id, body);
      commit(draftOf(type, id, body), body, user);
      return version + 1;
    },

    remove(type: OsmType, id: number, body: Body, user: OsmUser): number {
      if (history.latest(`${type}/${id}`)?.visible === false) {
        throw new Refusal(410, `The ${type} with the id ${id} has already been deleted`);
      }
      const latest = current(type, id, body);
      commit({ ...latest, visible: false }, body, user);
      return latest.version + 1;
    },
  };
}

function unmet({ type, id }: Draft, reason: string): Refusal {
  return new Refusal(412, `Precondition failed: ${TITLES[type]} ${id} ${reason}`);
}

function draftOf(type: OsmType, id: number, { lat, lon, nd, member, tag: tags }: Body): Draft {
  if (type === 'way') return { type, id, tags, nodes: nd };
  if (type === 'relation') return { type, id, tags, members: member };
  if (lat === undefined || lon === undefined) throw unparsable(type, 'lat or lon missing');
  return { type, id, tags, lat: toOsmPrecision(lat), lon: toOsmPrecision(lon) };
}
