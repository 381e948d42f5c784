import { i18n } from '../../features/language/i18n.ts';
import { WEB_FALLBACK, type NavLink } from '../../features/route/nav-apps.ts';

export function navAppName({ id, name }: NavLink): string {
  return id === WEB_FALLBACK ? i18n.t('Web browser ({site})', { site: name }) : name;
}
