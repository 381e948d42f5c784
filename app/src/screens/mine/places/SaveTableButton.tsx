import { refOf } from '@changing-table/core/osm';
import { labelOf } from '@changing-table/core/search/result';
import type { Table } from '@changing-table/core/table';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { i18n } from '../../../features/language/i18n.ts';
import { titleOf } from '../../../features/language/kinds.ts';
import { Button } from '../../../ui/Button.tsx';
import { useSaving } from './use-saving.ts';

export function SaveTableButton({ table }: { table: Table }) {
  const { lat, lon } = table;
  const label = labelOf(titleOf(table), table.street);
  const { isSaved, toggle } = useSaving({ lat, lon, label, tableRef: refOf(table) });
  return (
    <Button
      variant="tinted"
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={isSaved ? i18n.t('Unsave') : i18n.t('Save')}
      onPress={toggle}
      style={{ flexGrow: 1 }}
    />
  );
}
