import { colourOf } from '@changing-table/core/colour';
import { refOf } from '@changing-table/core/osm';
import { useCallback } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { roomsText } from '../../features/language/rooms.ts';
import { floorText } from '../../features/language/visit.ts';
import { List } from '../../ui/Card.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Row } from '../../ui/Row.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack, type ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { useSetting } from '../frame/use-setting.ts';
import { useTablesRead } from '../frame/use-table.ts';

export function SameSpotSheet({ route }: ScreenProps<'SameSpot'>) {
  const { refs } = route.params;
  const { tables } = useFeatures();
  const stack = useStack();
  const [view] = useSetting('view');
  const lookups = useTablesRead(
    useCallback(() => Promise.all(refs.map(tables.table)), [refs, tables]),
  );

  if (!lookups) return null;
  const found = lookups.flatMap((lookup) => (lookup.status === 'found' ? [lookup.table] : []));
  return (
    <SheetScreen title={sameSpotText(found.length)}>
      <List>
        {found.map((table) => (
          <Row
            key={refOf(table)}
            leading={<Disc colour={colourOf(table.room, view)} pending={table.pending} />}
            title={titleOf(table)}
            detail={[roomsText(table), floorText(table.floor)].filter(Boolean).join(' · ')}
            onPress={() => stack.replace('Table', { ref: refOf(table) })}
          />
        ))}
      </List>
    </SheetScreen>
  );
}

export function sameSpotText(count: number): string {
  return i18n.t('{count, plural, one {# table on this spot} other {# tables on this spot}}', {
    count,
  });
}
