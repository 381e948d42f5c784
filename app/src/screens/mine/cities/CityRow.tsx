import { middleOf } from '@changing-table/core/cities/city-box';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import type { Copy, OfflineCity } from '../../../features/cities/city.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { sizeText } from '../../../features/language/measures.ts';
import { agoText } from '../../../features/language/times.ts';
import { Button } from '../../../ui/Button.tsx';
import { Confirm } from '../../../ui/Confirm.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { failureText, progressText, tableCountText } from '../../city/city-words.ts';
import { DownloadBar } from '../../city/DownloadBar.tsx';
import { useCoverage } from '../../city/use-coverage.ts';
import { useDownload } from '../../city/use-download.ts';
import { useFeatures } from '../../frame/features.ts';
import { reportUnsaved } from '../../frame/report-unsaved.ts';
import { useShowOnMap } from '../../frame/routes.ts';
import { useNow } from '../../frame/use-now.ts';

export function CityRow({ city, name }: { city: OfflineCity; name: string }) {
  const { cities } = useFeatures();
  const download = useDownload();
  const showOnMap = useShowOnMap();
  const { id, bbox, state, copy } = city;

  if (state === 'downloading') {
    const cancel = (
      <Button
        variant="link"
        label={i18n.t('Cancel')}
        aria-label={i18n.t('Cancel downloading {name}', { name })}
        onPress={() => void cities.cancel(id).catch(reportUnsaved)}
      />
    );
    return (
      <Row title={name} detail={progressText(city.progress)} actions={cancel}>
        <DownloadBar city={city} />
      </Row>
    );
  }

  const deleteButton = <DeleteButton id={id} name={name} />;
  if (copy) {
    return (
      <Row
        title={name}
        detail={<Summary city={city} copy={copy} />}
        onPress={() => showOnMap({ ...middleOf(bbox), bbox })}
        actions={deleteButton}
      >
        {city.failure && (
          <Text variant="detail" colour="warning">
            {i18n.t('Could not refresh. {cause}', { cause: failureText(city) })}
          </Text>
        )}
      </Row>
    );
  }

  return (
    <Row
      title={name}
      detail={
        <Text variant="detail" colour="warning">
          {failureText(city)}
        </Text>
      }
      actions={
        <>
          <Button
            variant="link"
            label={i18n.t('Try again')}
            aria-label={i18n.t('Try again to download {name}', { name })}
            onPress={() => download(city)}
          />
          {deleteButton}
        </>
      }
    />
  );
}

function Summary({ city, copy }: { city: OfflineCity; copy: Copy }) {
  const { tables } = useFeatures();
  const coverage = useCoverage(city.bbox);
  const now = useNow() - tables.store.getState().clockErrorMs;
  return [
    coverage && tableCountText(coverage.total),
    copy.sizeBytes > 0 ? sizeText(copy.sizeBytes) : i18n.t('no streets'),
    city.clipped && i18n.t('central 50 × 50 km'),
    agoText(copy.downloadedAt, now),
  ]
    .filter(Boolean)
    .join(' · ');
}

function DeleteButton({ id, name }: { id: string; name: string }) {
  const { cities } = useFeatures();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={i18n.t('Delete {name}', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={i18n.t('Delete {name}?', { name })}
          detail={i18n.t('Its streets will no longer show offline. Tables and your answers stay.')}
          confirmLabel={i18n.t('Delete')}
          cancelLabel={i18n.t('Keep')}
          onConfirm={() => {
            setAsking(false);
            cities.remove(id).catch(reportUnsaved);
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
