import { middleOf } from '@changing-table/core/cities/city-box';
import type { Copy, OfflineCity } from '../../../features/cities/city.ts';
import { i18n } from '../../../features/language/i18n.ts';
import { sizeText } from '../../../features/language/measures.ts';
import { agoText } from '../../../features/language/times.ts';
import { Button } from '../../../ui/Button.tsx';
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
import { DeleteCityButton } from './DeleteCityButton.tsx';

export function CityRow({ city, name }: { city: OfflineCity; name: string }) {
  const { cities } = useFeatures();
  const download = useDownload();
  const showOnMap = useShowOnMap();
  const { id, bbox, state, copy } = city;

  // Cancel and Try again are one button, so that it keeps the focus from one to the other.
  const { link, detail } = {
    downloading: {
      detail: progressText(city.progress),
      link: {
        label: i18n.t('Cancel'),
        'aria-label': i18n.t('Cancel downloading {name}', { name }),
        onPress: () => void cities.cancel(id).catch(reportUnsaved),
      },
    },
    failed: {
      detail: <Warning text={failureText(city)} />,
      link: {
        label: i18n.t('Try again'),
        'aria-label': i18n.t('Try again to download {name}', { name }),
        onPress: () => download(city),
      },
    },
    ready: { detail: copy && <Summary city={city} copy={copy} />, link: null },
  }[state];

  return (
    <Row
      title={name}
      detail={detail}
      onPress={copy ? () => showOnMap({ ...middleOf(bbox), bbox }) : undefined}
      actions={
        <>
          {link && <Button variant="link" {...link} />}
          {state !== 'downloading' && <DeleteCityButton id={id} name={name} />}
        </>
      }
    >
      {state === 'downloading' ? (
        <DownloadBar city={city} />
      ) : (
        copy &&
        city.failure && (
          <Warning text={i18n.t('Could not refresh. {cause}', { cause: failureText(city) })} />
        )
      )}
    </Row>
  );
}

function Warning({ text }: { text: string }) {
  return (
    <Text variant="detail" colour="warning">
      {text}
    </Text>
  );
}

function Summary({ city, copy }: { city: OfflineCity; copy: Copy }) {
  const { tables } = useFeatures();
  const coverage = useCoverage(city.bbox);
  const now = useNow() - tables.store.getState().clockErrorMs;
  const facts = [
    coverage && tableCountText(coverage.total),
    copy.sizeBytes > 0 ? sizeText(copy.sizeBytes) : i18n.t('no streets'),
    city.clipped && i18n.t('central 50 × 50 km'),
    agoText(copy.downloadedAt, now),
  ];
  return <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>;
}
