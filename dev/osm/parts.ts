import { partRefsOf } from '@changing-table/core/element-refs';
import type { History, Version } from './history.ts';

export type View = ReturnType<History['view']>;

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

/** The order in which every service lists objects. */
export function inOsmOrder(versions: Iterable<Version>): Version[] {
  return [...versions].sort(
    (a, b) => TYPE_ORDER[a.type] - TYPE_ORDER[b.type] || a.id - b.id || a.version - b.version,
  );
}

/** A way's nodes, or a relation's members and the nodes of its ways. Member relations stay shut. */
export function partsOf(version: Version, view: View): Version[] {
  return partRefsOf(version)
    .flatMap((ref) => view.latest(ref) ?? [])
    .filter(({ visible }) => visible)
    .flatMap((part) => (part.type === 'way' ? [part, ...partsOf(part, view)] : [part]));
}

/** A version as JSON replies have it: without whatever is empty, and a deleted one without a place. */
export function toJson({ visible, ...version }: Version): object {
  const { type, id, timestamp, changeset, user, uid } = version;
  if (!visible) {
    return { type, id, timestamp, version: version.version, changeset, user, uid, visible };
  }
  const isEmpty = (value: unknown) => value instanceof Object && Object.keys(value).length === 0;
  return Object.fromEntries(Object.entries(version).filter(([, value]) => !isEmpty(value)));
}
