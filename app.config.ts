// Expo compiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { THEMES } from './src/constants/theme';

const APPLICATION_ID = 'com.demarc.app';
const { light, dark } = THEMES;

const config: ExpoConfig = {
  name: 'Demarc',
  slug: 'demarc',
  scheme: 'demarc',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // A restored backup would copy subscriber data and replay another phone's offline queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Android tints the alpha channel, so the one-colour foreground also serves as the themed icon.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.colors.accent,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: light.colors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.colors.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Demarc uses the camera to scan the barcodes on equipment labels.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
