import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { i18n } from '../../features/language/i18n.ts';
import { List } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Toggle } from '../../ui/Toggle.tsx';
import { ViewToggle } from '../filters/ViewToggle.tsx';
import { PageScreen } from '../frame/PageScreen.tsx';
import { useStack } from '../frame/routes.ts';
import { useSetting } from '../frame/use-setting.ts';
import { BackgroundRefreshSection } from '../glance/BackgroundRefreshSection.tsx';
import { AccountSection } from '../sign-in/AccountSection.tsx';
import { languageOptions, useNavAppOptions } from './options.ts';

export function SettingsPage() {
  const stack = useStack();
  const [navApp] = useSetting('navApp');
  const [language] = useSetting('language');
  const [hasCentralKey, setHasCentralKey] = useSetting('hasCentralKey');
  const [deviceUnits, setDeviceUnits] = useSetting('deviceUnits');
  const navApps = useNavAppOptions();
  const onward = <Icon glyph={ChevronRight} colour="muted" />;

  return (
    <PageScreen title={i18n.t('Settings')}>
      <Section title={i18n.t('Finding a table')}>
        <List>
          <Row title={i18n.t('Default view')} actions={<ViewToggle />} />
          <Row
            title={i18n.t('Navigation app')}
            detail={
              navApps?.find(({ value }) => value === navApp)?.label ?? i18n.t('Ask each time')
            }
            trailing={onward}
            onPress={() => stack.navigate('NavApp')}
          />
          <Toggle
            label={i18n.t('I have a Euro or RADAR key')}
            detail={i18n.t('Toilets that it opens no longer count as locked.')}
            value={hasCentralKey}
            onChange={setHasCentralKey}
          />
        </List>
      </Section>
      <AccountSection />
      <BackgroundRefreshSection />
      <Section title={i18n.t('Language and units')}>
        <List>
          <Row
            title={i18n.t('Language')}
            detail={languageOptions().find(({ value }) => value === language)?.label}
            trailing={onward}
            onPress={() => stack.navigate('Language')}
          />
          <Toggle
            label={i18n.t("Use the device's units")}
            detail={i18n.t('Feet and miles, if the device is set to them.')}
            value={deviceUnits}
            onChange={setDeviceUnits}
          />
        </List>
      </Section>
      <Section title={i18n.t('About')}>
        <List>
          <Row
            title={i18n.t('Privacy')}
            trailing={onward}
            onPress={() => stack.navigate('Privacy')}
          />
          <Row
            title={i18n.t('Credits')}
            trailing={onward}
            onPress={() => stack.navigate('Credits')}
          />
        </List>
      </Section>
    </PageScreen>
  );
}
