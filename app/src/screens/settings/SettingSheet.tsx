import { i18n } from '../../features/language/i18n.ts';
import { Choice, type Option } from '../../ui/Choice.tsx';
import { useStack } from '../frame/routes.ts';
import { SheetScreen } from '../frame/SheetScreen.tsx';
import { useSetting } from '../frame/use-setting.ts';
import { languageOptions, useNavAppOptions } from './options.ts';

export function LanguageSheet() {
  return <SettingSheet name="language" title={i18n.t('Language')} options={languageOptions()} />;
}

export function NavAppSheet() {
  const options = useNavAppOptions();
  if (!options) return null;
  return <SettingSheet name="navApp" title={i18n.t('Navigation app')} options={options} />;
}

interface Props {
  name: 'language' | 'navApp';
  title: string;
  options: Option<string | null>[];
}

function SettingSheet({ name, title, options }: Props) {
  const stack = useStack();
  const [value, setValue] = useSetting(name);

  function choose(chosen: string | null) {
    setValue(chosen);
    stack.goBack();
  }

  return (
    <SheetScreen title={title}>
      <Choice label={title} options={options} value={value} onChange={choose} />
    </SheetScreen>
  );
}
