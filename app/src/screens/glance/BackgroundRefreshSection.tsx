import { useStore } from 'zustand';
import { i18n } from '../../features/language/i18n.ts';
import { List } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { showToast } from '../../ui/toast.tsx';
import { Toggle } from '../../ui/Toggle.tsx';
import { useFeatures } from '../frame/features.ts';
import { reportUnsaved } from '../frame/report-unsaved.ts';

export function BackgroundRefreshSection() {
  const { glance, settings } = useFeatures();
  const isOn = useStore(settings.store, (state) => state.backgroundRefresh);
  if (!glance) return null;

  const change = async (wanted: boolean) => {
    if ((await glance.setBackgroundRefresh(wanted)) === wanted) return;
    showToast(i18n.t('Background refresh is still off'), {
      detail: i18n.t("Allow location at all times in the phone's settings, then try again."),
    });
  };

  return (
    <Section title={i18n.t('Widget')}>
      <List>
        <Toggle
          label={i18n.t('Refresh in the background')}
          detail={i18n.t(
            'Uses your location to update the widget as you move, even when the app is closed. The app sends it to nobody.',
          )}
          value={isOn}
          onChange={(wanted) => void change(wanted).catch(reportUnsaved)}
        />
      </List>
    </Section>
  );
}
