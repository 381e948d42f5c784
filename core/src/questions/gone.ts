import { changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import type { Reply } from './reply.ts';

/**
 * Whatever these say, it is about a table that is gone. They are named one by one because
 * `changing_table:adult` is another facility.
 */
const LEFTOVERS = {
  'changing_table:count': null,
  'changing_table:fee': null,
  'changing_table:charge': null,
  'changing_table:description': null,
  'changing_table:access': null,
  'changing_table:level': null,
  'changing_table:opening_hours': null,
  'changing_table:wheelchair': null,
  'toilets:changing_table': null,
  diaper: null,
  'diaper:female': null,
  'diaper:male': null,
  'diaper:unisex': null,
  'diaper:wheelchair': null,
  'diaper:fee': null,
};

/** "Not here any more". The place itself stays on the map. */
export function answerGone(tags: Tags): Reply<'gone', 'no'> {
  const change = changeOf(tags, { changing_table: 'no', 'changing_table:location': null });
  return {
    kind: 'gone',
    value: 'no',
    comment: 'Record that a changing table is gone',
    edit: { ...change, set: { ...change.set, ...LEFTOVERS } },
  };
}
