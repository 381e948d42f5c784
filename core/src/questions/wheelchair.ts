import { changeOf } from '../edits/edit.ts';
import type { Tags } from '../osm.ts';
import type { Wheelchair } from '../table.ts';
import { wheelchairOf } from '../tags/amenities.ts';
import type { Reply } from './reply.ts';

/** "Is this place wheelchair accessible?" The tag describes the whole place, not its table. */
export function answerWheelchair(tags: Tags, value: Wheelchair): Reply<'wheelchair', Wheelchair> {
  // `designated` says yes and more.
  const { wheelchair: recorded = value } = tags;
  return {
    kind: 'wheelchair',
    value,
    comment: 'Specify wheelchair access of a place with a changing table',
    edit: changeOf(tags, { wheelchair: wheelchairOf(recorded) === value ? recorded : value }),
  };
}
