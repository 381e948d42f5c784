import { refOfElement } from '@changing-table/core/element-refs';
import type { Point } from '@changing-table/core/geo';
import type { OsmElement, OsmType, TableRef, Tags } from '@changing-table/core/osm';

export interface Author {
  changeset: number;
  user: string;
  uid: number;
}

/** One version of an object. A deleted one is not `visible`, and has no tags, nodes or members. */
export type Version = OsmElement & Author & { visible: boolean };

type Unstamped<T> = T extends unknown ? Omit<T, 'version' | 'timestamp'> : never;

/** The next state of an object, to which the history gives its version and time. */
export type Draft = Unstamped<OsmElement> & { visible?: boolean };

type Member = Extract<OsmElement, { type: 'relation' }>['members'][number];

export type History = ReturnType<typeof createHistory>;

const FIRST_AUTHOR: Author = { changeset: 1, user: 'mapper', uid: 1 };

/** OpenStreetMap keeps time in whole seconds. */
export function timestampOf(time: number): string {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** The one edit history from which every service of the stand-in answers. */
export function createHistory(elements: OsmElement[], now: () => number = Date.now) {
  const objects = new Map<TableRef, Version[]>();
  const lastIds = { node: 0, way: 0, relation: 0, changeset: FIRST_AUTHOR.changeset };
  /** Every version written since the start, oldest first. */
  const edits: Version[] = [];

  function store(version: Version): Version {
    const ref = refOfElement(version);
    objects.set(ref, [...versions(ref), version]);
    lastIds[version.type] = Math.max(lastIds[version.type], version.id);
    return version;
  }

  const nextId = (kind: OsmType | 'changeset') => ++lastIds[kind];
  const versions = (ref: TableRef): Version[] => objects.get(ref) ?? [];
  const latest = (ref: TableRef) => versions(ref).at(-1);

  /** Writes the drafts as they are: checking them is the editing API's job. */
  function commit(drafts: Draft[], author?: Author): Version[] {
    const stamp = {
      ...(author ?? { ...FIRST_AUTHOR, changeset: nextId('changeset') }),
      timestamp: timestampOf(now()),
    };
    return drafts.map(({ visible = true, ...draft }) => {
      const version = (latest(refOfElement(draft))?.version ?? 0) + 1;
      const written = store({ ...(visible ? draft : emptied(draft)), ...stamp, version, visible });
      edits.push(written);
      return written;
    });
  }

  /** The map as a service that lags by this much sees it. Deleted objects are included. */
  function view(lagMs = 0) {
    const timestamp = timestampOf(now() - lagMs);
    const isKnown = (version: Version) =>
      version.changeset === FIRST_AUTHOR.changeset || version.timestamp <= timestamp;
    return {
      timestamp,
      versions: (ref: TableRef) => versions(ref).filter(isKnown),
      latest: (ref: TableRef) => versions(ref).findLast(isKnown),
      all: () => [...objects.values()].flatMap((list) => list.findLast(isKnown) ?? []),
    };
  }

  function write(draft: Draft): TableRef {
    commit([draft]);
    return refOfElement(draft);
  }

  /** Starts from the last visible version, so that changing a deleted object brings it back. */
  function change(ref: TableRef, changes: (before: Version) => Partial<Draft>): void {
    const before = versions(ref).findLast(({ visible }) => visible);
    if (!before) throw new Error(`The stand-in has no ${ref}.`);
    write(Object.assign({ ...before }, changes(before)));
  }

  const addNode = ({ lat, lon }: Point, tags: Tags = {}) =>
    write({ type: 'node', id: nextId('node'), lat, lon, tags });

  const addCorners = (corners: Point[]) =>
    corners.map((corner) => Number(addNode(corner).split('/')[1]));

  for (const element of elements) store({ ...element, ...FIRST_AUTHOR, visible: true });

  return {
    now,
    edits,
    nextId,
    versions,
    latest,
    view,
    commit,
    addNode,
    addWay: (corners: Point[], tags: Tags = {}) =>
      write({ type: 'way', id: nextId('way'), nodes: addCorners(corners), tags }),
    addRelation: (members: Member[], tags: Tags = {}) =>
      write({ type: 'relation', id: nextId('relation'), members, tags }),
    /** Sets the given keys, removes those given as null, and keeps the rest. */
    retag: (ref: TableRef, changes: Record<string, string | null>) =>
      change(ref, ({ tags }) => ({ tags: withoutNulls({ ...tags, ...changes }) })),
    move: (node: TableRef, { lat, lon }: Point) => change(node, () => ({ lat, lon })),
    redraw: (way: TableRef, corners: Point[]) =>
      change(way, () => ({ nodes: addCorners(corners) })),
    remove: (ref: TableRef) => change(ref, () => ({ visible: false })),
    restore: (ref: TableRef) => change(ref, () => ({})),
  };
}

function emptied(draft: Draft): Draft {
  if (draft.type === 'way') return { ...draft, tags: {}, nodes: [] };
  if (draft.type === 'relation') return { ...draft, tags: {}, members: [] };
  return { ...draft, tags: {} };
}

function withoutNulls(tags: Record<string, string | null>): Tags {
  return Object.fromEntries(
    Object.entries(tags).filter((tag): tag is [string, string] => tag[1] !== null),
  );
}
