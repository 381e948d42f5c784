import { i18n } from '../../features/language/i18n.ts';
import { showToast } from '../../ui/toast.tsx';

export function reportUnsaved(error: unknown): void {
  showToast(i18n.t('Could not save on this device'), { detail: storageFailureText(error) });
}

export function storageFailureText(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return /full|quota/i.test(message)
    ? i18n.t('Its storage is full. Free some space and try again.')
    : message;
}
