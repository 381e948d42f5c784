import { refOf } from '@changing-table/core/osm';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../features/language/i18n.ts';
import { titleOf } from '../../../features/language/kinds.ts';
import { resultOfPlace } from '../../../features/places/places.ts';
import { Button } from '../../../ui/Button.tsx';
import { List } from '../../../ui/Card.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { Disc } from '../../../ui/Pin.tsx';
import { Row } from '../../../ui/Row.tsx';
import { useStack, type ScreenProps } from '../../frame/routes.ts';
import { SheetScreen } from '../../frame/SheetScreen.tsx';
import { useGoTo } from '../../search/use-go-to.ts';
import { NearestLine } from './NearestLine.tsx';
import { useNearestTo } from './use-nearest-to.ts';
import { useRemovePlace } from './use-saving.ts';

export function SavedPlaceSheet({ route }: ScreenProps<'SavedPlace'>) {
  const { place } = route.params;
  const nearest = useNearestTo(place);
  const stack = useStack();
  const goTo = useGoTo();
  const remove = useRemovePlace();
  const table = nearest.status === 'ready' && nearest.lead?.table;

  return (
    <SheetScreen eyebrow={i18n.t('Saved place')} title={place.label}>
      {table ? (
        <List>
          <Row
            leading={<Disc colour="green" />}
            title={titleOf(table)}
            detail={<NearestLine result={nearest} />}
            trailing={<Icon glyph={ChevronRight} />}
            onPress={() => stack.replace('Table', { ref: refOf(table) })}
          />
        </List>
      ) : (
        <NearestLine result={nearest} />
      )}
      <Button
        icon={MapIcon}
        label={i18n.t('Show on the map')}
        onPress={() => goTo(resultOfPlace(place))}
      />
      <View style={styles.actions}>
        <Button
          variant="tinted"
          icon={Pencil}
          label={i18n.t('Rename')}
          style={styles.action}
          onPress={() => stack.replace('RenamePlace', { place })}
        />
        <Button
          variant="tinted"
          icon={Trash}
          label={i18n.t('Delete')}
          style={styles.action}
          onPress={() => {
            stack.goBack();
            remove(place);
          }}
        />
      </View>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
