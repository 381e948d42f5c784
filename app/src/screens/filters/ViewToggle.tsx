import { i18n } from '../../features/language/i18n.ts';
import { Segmented } from '../../ui/Segmented.tsx';
import { useSetting } from '../frame/use-setting.ts';

export function ViewToggle({ overMap }: { overMap?: boolean }) {
  const [view, setView] = useSetting('view');
  return (
    <Segmented
      label={i18n.t('Who is looking for a table')}
      options={
        [
          { value: 'dad', label: i18n.t('Dad') },
          { value: 'mum', label: i18n.t('Mum') },
        ] as const
      }
      value={view}
      onChange={setView}
      overMap={overMap}
    />
  );
}
