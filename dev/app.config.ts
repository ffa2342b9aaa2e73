import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Demarc',
  // The slug and scheme match the root project's, so that its development build opens this one.
  slug: 'demarc',
  scheme: 'demarc',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/splash-icon.png' },
};

export default config;
