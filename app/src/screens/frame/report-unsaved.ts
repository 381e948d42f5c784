import { i18n } from '../../features/language/i18n.ts';
import { outageText } from '../../features/language/outages.ts';
import { isDiskFull } from '../../features/storage/failures.ts';
import { NewerDatabaseError } from '../../features/storage/migrate.ts';
import { showToast } from '../../ui/toast.tsx';

export function reportUnsaved(error: unknown): void {
  showToast(i18n.t('Could not save on this device'), { detail: storageFailureText(error) });
}

export function storageFailureText(error: unknown): string {
  if (isDiskFull(error)) return outageText('diskFull');
  if (error instanceof NewerDatabaseError) {
    return i18n.t('A newer version of the app stored your data. Update the app to open it.');
  }
  return error instanceof Error ? error.message : String(error);
}
