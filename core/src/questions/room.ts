import { changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import type { Reply } from './reply.ts';
import { locatedIn, spotsOf, type RoomChoice } from './room-choice.ts';

/** "Which room is the changing table in?" The answer replaces any room recorded so far. */
export function answerRoom(tags: Tags, value: RoomChoice): Reply<'room', RoomChoice> {
  return {
    kind: 'room',
    value,
    comment: 'Specify which room a changing table is in',
    edit: changeOf(tags, locatedIn(spotsOf(value), tags)),
  };
}
