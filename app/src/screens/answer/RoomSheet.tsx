import { refOf } from '@changing-table/core/osm';
import { answerAnotherRoom } from '@changing-table/core/questions/another-room';
import { answerRoom } from '@changing-table/core/questions/room';
import { spotsOf, type RoomChoice } from '@changing-table/core/questions/room-choice';
import { i18n } from '../../features/language/i18n.ts';
import { useStack } from '../frame/routes.ts';
import { QuestionSheet } from './QuestionSheet.tsx';
import { useSubmit } from './use-submit.ts';
import type { QuestionProps } from './with-seen-table.tsx';
import { goneOption, recordedText, roomOptions } from './words.ts';

export function RoomSheet({ table, by }: QuestionProps) {
  const stack = useStack();
  const submit = useSubmit({ table, by });
  return (
    <QuestionSheet<RoomChoice | 'gone'>
      about={table}
      title={i18n.t('Which room is the changing table in?')}
      subtitle={recordedText(table)}
      options={[...roomOptions(), goneOption()]}
      unpublished={['gone']}
      onSubmit={(value) =>
        value === 'gone'
          ? stack.replace('AnswerGone', { ref: refOf(table), by })
          : submit(answerRoom(table.tags, value))
      }
    />
  );
}

export function AnotherRoomSheet({ table, by }: QuestionProps) {
  const submit = useSubmit({ table, by });
  const isNew = (choice: RoomChoice) => !spotsOf(choice).some((spot) => table.spots.includes(spot));
  return (
    <QuestionSheet
      about={table}
      title={i18n.t('Which other room has a changing table?')}
      subtitle={recordedText(table)}
      options={roomOptions().filter(({ value }) => isNew(value))}
      onSubmit={(value) => submit(answerAnotherRoom(table.tags, value))}
    />
  );
}
