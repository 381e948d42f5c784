import { colourOf } from '@changing-table/core/colour';
import { refOf } from '@changing-table/core/osm';
import { View } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { colourText, roomsText } from '../../features/language/rooms.ts';
import type { ShownTable } from '../../features/tables/overlay.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Disc } from '../../ui/Pin.tsx';
import { Row } from '../../ui/Row.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, useTheme } from '../../ui/theme.ts';
import { useContribute } from '../answer/use-contribute.ts';
import { useSetting } from '../frame/use-setting.ts';

export function RoomPanel({ table }: { table: ShownTable }) {
  const theme = useTheme();
  const [view] = useSetting('view');
  const contribute = useContribute();
  const colour = colourOf(table.room, view);

  const remarks = [
    table.roomText && i18n.t('Recorded as “{text}”.', { text: table.roomText }),
    table.roomInferred &&
      i18n.t('The room is inferred: these toilets are marked for one sex only.'),
  ].filter(Boolean);

  const action =
    colour === 'grey' || table.roomInferred ? (
      <Button
        small
        variant="tinted"
        label={i18n.t('Answer room')}
        onPress={() => contribute({ to: 'room', ref: refOf(table) })}
      />
    ) : (
      table.pending && <Badge label={i18n.t('Pending')} />
    );

  return (
    <View style={{ backgroundColor: theme.background, borderRadius: RADIUS.card }}>
      <Row
        leading={<Disc colour={colour} pending={table.pending} />}
        title={roomsText(table)}
        detail={colour === 'grey' ? i18n.t('Seen it? It takes seconds.') : colourText(colour, view)}
        actions={action}
      >
        {remarks.length > 0 && <Text variant="detail">{remarks.join(' ')}</Text>}
      </Row>
    </View>
  );
}
