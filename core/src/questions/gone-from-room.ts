import { changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import type { Spot } from '../table.ts';
import { readRoom } from '../tags/room.ts';
import type { Reply } from './reply.ts';
import { locatedIn } from './room-choice.ts';

/** One of several rooms has lost its table. The others, which the user could not check, stay. */
export function answerGoneFromRoom(tags: Tags, value: Spot): Reply<'goneFromRoom', Spot> {
  const others = readRoom(tags).spots.filter((spot) => spot !== value);
  return {
    kind: 'goneFromRoom',
    value,
    comment: 'Remove a room that no longer has a changing table',
    edit: changeOf(tags, locatedIn(others, tags)),
  };
}
