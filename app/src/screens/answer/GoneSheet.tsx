import { answerGone } from '@changing-table/core/questions/gone';
import { answerGoneFromRoom } from '@changing-table/core/questions/gone-from-room';
import type { Spot, Table } from '@changing-table/core/table';
import { i18n } from '../../features/language/i18n.ts';
import { spotText } from '../../features/language/rooms.ts';
import { showToast } from '../../ui/toast.tsx';
import { useStack } from '../frame/routes.ts';
import { QuestionSheet } from './QuestionSheet.tsx';
import { useSubmit } from './use-submit.ts';
import type { QuestionProps } from './with-seen-table.tsx';
import { recordedText } from './words.ts';

type Checked = 'all' | Spot | 'none';

/** A father who finds no table in the men's room has not learnt that there is none. */
export function GoneSheet({ table, by }: QuestionProps) {
  const stack = useStack();
  const submit = useSubmit({ table, by });

  function onSubmit(checked: Checked) {
    if (checked === 'all') return submit(answerGone(table.tags));
    if (checked !== 'none') return submit(answerGoneFromRoom(table.tags, checked));
    showToast(i18n.t('Nothing was changed.'));
    return stack.goBack();
  }

  const singleRooms = (table.spots.length > 1 ? table.spots : []).map((spot) => ({
    value: spot,
    label: spotText(spot),
    detail: i18n.t('I checked only this one, and its table is gone'),
  }));

  return (
    <QuestionSheet<Checked>
      about={table}
      title={questionOf(table)}
      subtitle={recordedText(table)}
      options={[
        { value: 'all', label: i18n.t('Yes, and there is no table') },
        ...singleRooms,
        { value: 'none', label: i18n.t("Couldn't check") },
      ]}
      unpublished={['none']}
      onSubmit={onSubmit}
    />
  );
}

function questionOf({ room, spots }: Table): string {
  if (room === 'unknown') return i18n.t("Could you check every restroom, women's and men's?");
  return spots.length > 1
    ? i18n.t('Could you check all of those rooms?')
    : i18n.t('Could you check that room?');
}
