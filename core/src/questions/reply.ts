import type { Edit } from '../edits/edit.ts';

/** What the user said to a question, and what that means for OpenStreetMap. */
export interface Reply<Kind extends string, Value> {
  kind: Kind;
  value: Value;
  /** For the changeset. It is read by mappers everywhere, so it is always in English. */
  comment: string;
  edit: Edit;
}
