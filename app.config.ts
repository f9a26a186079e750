import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Kintsugi Repair Ledger',
  slug: 'kintsugi-repair-ledger',
  version,
  scheme: 'kintsugi-ledger',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { root: './src/app' }]],
  experiments: { typedRoutes: true, reactCompiler: false },
};

export default config;
