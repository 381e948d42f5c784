import type { Table } from '@changing-table/core/table';
import Navigation from 'lucide-react-native/icons/navigation';
import type { StyleProp, ViewStyle } from 'react-native';
import { i18n } from '../../features/language/i18n.ts';
import { titleOf } from '../../features/language/kinds.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack } from '../frame/routes.ts';

export function RouteButton({ table, style }: { table: Table; style?: StyleProp<ViewStyle> }) {
  const { route } = useFeatures();
  const stack = useStack();

  async function go() {
    const to = { lat: table.lat, lon: table.lon, name: titleOf(table) };
    if (!(await route.openRemembered(to))) stack.navigate('RoutePicker', { to });
  }

  return (
    <Button icon={Navigation} label={i18n.t('Route')} onPress={() => void go()} style={style} />
  );
}
