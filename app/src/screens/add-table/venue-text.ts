import type { Venue } from '@changing-table/core/edits/venues';
import { hasTable } from '@changing-table/core/tags/read-table';
import { i18n } from '../../features/language/i18n.ts';
import { kindText } from '../../features/language/kinds.ts';
import { floorText } from '../../features/language/visit.ts';

export function venueTitle({ name, kind }: Venue): string {
  return name ?? kindText(kind) ?? i18n.t('Unnamed place');
}

export function venueDetail({ name, kind, tags }: Venue, distance: string): string {
  return [
    name && kindText(kind),
    floorText(tags.level ?? null),
    distance,
    hasTable(tags) && i18n.t('Already has a changing table'),
  ]
    .filter(Boolean)
    .join(' · ');
}
