import type { Tags } from '../osm.ts';

/** Null stands for a key that is absent. */
export type TagValues = Record<string, string | null>;

export type Edit =
  | { action: 'change'; seen: TagValues; set: TagValues }
  | { action: 'create' | 'delete'; tags: Tags };

/** Sets a few keys, as long as they and the table itself are still as in these tags. */
export function changeOf(tags: Tags, set: TagValues) {
  const seen = valuesOf(tags, ['changing_table', ...Object.keys(set)]);
  return { action: 'change', seen, set } satisfies Edit;
}

export function applyEdit(edit: Edit, tags: Tags): Tags {
  if (edit.action !== 'change') return edit.action === 'create' ? edit.tags : {};
  const entries = Object.entries({ ...tags, ...edit.set });
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => entry[1] !== null),
  );
}

/** Whether the tags are still those that the edit was made for. */
export function fits(edit: Edit, tags: Tags): boolean {
  if (edit.action === 'change') return holds(tags, edit.seen);
  return edit.action === 'create' || (holds(tags, edit.tags) && holds(edit.tags, tags));
}

/** Whether the tags already are as the edit would leave them. */
export function isDone(edit: Edit, tags: Tags): boolean {
  return edit.action === 'change' && holds(tags, { ...edit.seen, ...edit.set });
}

/** The edit with every value that it replaces in these tags, so that reversing it restores all. */
export function completed(edit: Edit, tags: Tags): Edit {
  if (edit.action !== 'change') return edit;
  const changes = Object.entries(edit.set).filter(([key, value]) => (tags[key] ?? null) !== value);
  return changeOf(tags, Object.fromEntries(changes));
}

export function reversed(edit: Edit): Edit {
  if (edit.action === 'change') {
    return { action: 'change', seen: { ...edit.seen, ...edit.set }, set: edit.seen };
  }
  return { action: edit.action === 'create' ? 'delete' : 'create', tags: edit.tags };
}

/** Whether the later edit of one object saw something that the earlier one put there. */
export function buildsOn(later: Edit, earlier: Edit): boolean {
  if (earlier.action !== 'change' || later.action !== 'change') return true;
  return Object.entries(earlier.set).some(
    ([key, value]) => earlier.seen[key] !== value && later.seen[key] === value,
  );
}

function valuesOf(tags: Tags, keys: string[]): TagValues {
  return Object.fromEntries(keys.map((key) => [key, tags[key] ?? null]));
}

function holds(tags: Tags, values: TagValues): boolean {
  return Object.entries(values).every(([key, value]) => (tags[key] ?? null) === value);
}
