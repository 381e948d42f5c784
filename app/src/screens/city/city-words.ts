import type { OfflineCity, Progress } from '../../features/cities/city.ts';
import { i18n } from '../../features/language/i18n.ts';
import { sizeText } from '../../features/language/measures.ts';
import { outageText } from '../../features/language/outages.ts';

export function tableCountText(count: number): string {
  return count === 0
    ? i18n.t('No tables yet')
    : i18n.t('{count, plural, one {# table} other {# tables}}', { count });
}

export function progressText(progress: Progress | null): string {
  if (!progress) return i18n.t('Getting ready…');
  return i18n.t('{done} of about {total}', {
    done: sizeText(progress.doneBytes),
    total: sizeText(progress.totalBytes),
  });
}

export function failureText({ failure }: OfflineCity): string {
  return failure ? outageText(failure) : i18n.t('The download did not finish.');
}
