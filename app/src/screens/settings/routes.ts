import { LanguageSheet, NavAppSheet } from './SettingSheet.tsx';
import { SettingsPage } from './SettingsPage.tsx';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      Language: undefined;
      NavApp: undefined;
    }
  }
}

export const settingsPages = { Settings: SettingsPage };
export const settingsSheets = { Language: LanguageSheet, NavApp: NavAppSheet };
