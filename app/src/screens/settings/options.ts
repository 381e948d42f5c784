import { useCallback } from 'react';
import { i18n } from '../../features/language/i18n.ts';
import { LANGUAGES } from '../../features/language/languages.ts';
import type { Option } from '../../ui/Choice.tsx';
import { useFeatures } from '../frame/features.ts';
import { useRead } from '../frame/use-read.ts';
import { navAppName } from '../route/nav-app-name.ts';

/** Which apps are installed does not depend on where they are sent. */
const ANYWHERE = { lat: 0, lon: 0, name: '' };

export function useNavAppOptions(): Option<string | null>[] | undefined {
  const { route } = useFeatures();
  const installed = useRead(useCallback(() => route.choices(ANYWHERE), [route]));
  return (
    installed && [
      { value: null, label: i18n.t('Ask each time') },
      ...installed.map((link) => ({ value: link.id, label: navAppName(link) })),
    ]
  );
}

export function languageOptions(): Option<string | null>[] {
  return [
    { value: null, label: i18n.t('Same as the device') },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
  ];
}
