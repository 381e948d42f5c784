import { refOf } from '@changing-table/core/osm';
import { i18n } from '../../features/language/i18n.ts';
import type { Option } from '../../ui/Choice.tsx';
import { useStack } from '../frame/routes.ts';
import { QuestionSheet } from './QuestionSheet.tsx';
import type { QuestionProps } from './with-seen-table.tsx';
import { goneOption, recordedText } from './words.ts';

type FollowUp = 'AnswerAnotherRoom' | 'AnswerRoom' | 'AnswerGone';

export function ChangedSheet({ table, by }: QuestionProps) {
  const stack = useStack();
  const aboutRooms: Option<FollowUp>[] =
    table.spots.length > 0
      ? [
          { value: 'AnswerAnotherRoom', label: i18n.t('Also in another room') },
          { value: 'AnswerRoom', label: i18n.t('In a different room') },
        ]
      : [{ value: 'AnswerRoom', label: i18n.t('I know which room it is in') }];
  const options: Option<FollowUp>[] = [...aboutRooms, { ...goneOption(), value: 'AnswerGone' }];

  return (
    <QuestionSheet
      about={table}
      title={i18n.t('Something changed?')}
      subtitle={recordedText(table)}
      options={options}
      unpublished={options.map(({ value }) => value)}
      onSubmit={(followUp) => stack.replace(followUp, { ref: refOf(table), by })}
    />
  );
}
