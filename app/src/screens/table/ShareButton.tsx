import { refOf } from '@changing-table/core/osm';
import type { Table } from '@changing-table/core/table';
import Share from 'lucide-react-native/icons/share';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useFeatures } from '../frame/features.ts';

export function ShareButton({ table }: { table: Table }) {
  const { links, config } = useFeatures().services;
  const url = `${config.serverUrl}/table/${refOf(table)}`;

  const share = () =>
    links.share({ title: titleOf(table), url }).then(
      (outcome) => outcome === 'copied' && showToast(i18n.t('Link copied')),
      () => showToast(i18n.t('The link could not be shared'), { detail: url }),
    );

  return (
    <IconButton
      variant="tinted"
      icon={Share}
      label={i18n.t('Share')}
      onPress={() => void share()}
    />
  );
}
