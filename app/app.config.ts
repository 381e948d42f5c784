import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Changing Table Map',
  slug: 'changing-table-map',
  scheme: 'changingtable',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single' },
};

export default config;
