import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Changing Table Map',
  slug: 'changing-table-map',
  scheme: 'changingtable',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
