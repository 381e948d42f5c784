import type { OfflineCity } from '../../features/cities/city.ts';
import { i18n } from '../../features/language/i18n.ts';
import { ProgressBar } from '../../ui/ProgressBar.tsx';

export function DownloadBar({ city: { name, progress } }: { city: OfflineCity }) {
  return (
    <ProgressBar
      label={i18n.t('Downloading {name}', { name })}
      percent={progress?.totalBytes ? (100 * progress.doneBytes) / progress.totalBytes : 0}
    />
  );
}
