import { changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import { readRoom } from '../tags/room.ts';
import type { Reply } from './reply.ts';
import { locatedIn, spotsOf, type RoomChoice } from './room-choice.ts';

/** "Which other room has a changing table?" The rooms recorded so far stay. */
export function answerAnotherRoom(tags: Tags, value: RoomChoice): Reply<'anotherRoom', RoomChoice> {
  return {
    kind: 'anotherRoom',
    value,
    comment: 'Add another room with a changing table',
    edit: changeOf(tags, locatedIn([...readRoom(tags).spots, ...spotsOf(value)], tags)),
  };
}
