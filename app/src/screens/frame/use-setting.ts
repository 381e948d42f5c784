import { useStore } from 'zustand';
import type { Settings } from '../../features/settings/settings.ts';
import { reportUnsaved } from './report-unsaved.ts';
import { useFeatures } from './features.ts';

export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useFeatures();
  const value = useStore(settings.store, (state) => state[name]);
  const set = (next: Settings[Name]) => void settings.update({ [name]: next }).catch(reportUnsaved);
  return [value, set] as const;
}
