import ExternalLink from 'lucide-react-native/icons/external-link';
import { useCallback, useState } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import type { NavLink } from '../../features/route/nav-apps.ts';
import { List } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Row.tsx';
import { showToast } from '../../ui/toast.tsx';
import { Toggle } from '../../ui/Toggle.tsx';
import { useFeatures } from '../frame/features.ts';
import { useStack, type ScreenProps } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { useRead } from '../frame/use-read.ts';
import { useSetting } from '../frame/use-setting.ts';
import { navAppName } from './nav-app-name.ts';

export function RoutePickerSheet(props: ScreenProps<'RoutePicker'>) {
  const { to } = props.route.params;
  const { route } = useFeatures();
  const stack = useStack();
  const [, setNavApp] = useSetting('navApp');
  const [remember, setRemember] = useState(true);
  const choices = useRead(useCallback(() => route.choices(to), [route, to]));

  async function choose(link: NavLink) {
    if (await route.open(link)) {
      setNavApp(remember ? link.id : null);
      stack.goBack();
    } else {
      showToast(i18n.t('{app} did not open. Choose another.', { app: navAppName(link) }));
    }
  }

  if (!choices) return null;
  return (
    <SheetScreen eyebrow={to.name} title={i18n.t('Route with')}>
      <List>
        {choices.map((link) => (
          <Row
            key={link.id}
            title={navAppName(link)}
            trailing={<Icon glyph={ExternalLink} colour="action" />}
            onPress={() => void choose(link)}
          />
        ))}
      </List>
      <Toggle label={i18n.t('Remember my choice')} value={remember} onChange={setRemember} />
    </SheetScreen>
  );
}
