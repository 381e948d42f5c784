import { colourOf, type View } from '@changing-table/core/colour';
import { refOf } from '@changing-table/core/osm';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { colourText } from '../../features/language/rooms.ts';
import type { ShownTable } from '../../features/tables/overlay.ts';
import { MAX_PINS, type Pin } from '../../features/tables/pins.ts';
import type { MapMarker } from '../../ui/map-view.ts';
import { sameSpotText } from '../table/SameSpotSheet.tsx';

/** The open table gets a marker of its own, even if it lies in a cluster or fails a filter. */
export function markersOf(pins: Pin[], view: View, open: ShownTable | null): MapMarker[] {
  const markers = pins.map((pin): MapMarker => {
    if (pin.kind === 'table') return tableMarker(pin.table, view, false);
    const { key, lat, lon } = pin;
    const count = pin.kind === 'stack' ? pin.tables.length : pin.count;
    const label =
      pin.kind === 'stack'
        ? sameSpotText(count)
        : i18n.t('{count, plural, one {# table} other {# tables}}', { count });
    return { key, lat, lon, label, look: { kind: 'cluster', count } };
  });
  if (!open) return markers;
  return [
    ...markers.filter(({ key }) => key !== refOf(open)).slice(0, MAX_PINS - 1),
    tableMarker(open, view, true),
  ];
}

function tableMarker(table: ShownTable, view: View, selected: boolean): MapMarker {
  const { lat, lon, pending } = table;
  const colour = colourOf(table.room, view);
  const words = [titleOf(table), colourText(colour, view), pending && i18n.t('pending')];
  return {
    key: refOf(table),
    lat,
    lon,
    label: words.filter(Boolean).join(', '),
    look: { kind: 'table', colour, pending, selected },
  };
}
