// Expo compiles only this file; tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { THEMES } from './src/constants/theme';

const IS_DEVELOPMENT_BUILD = process.env.APP_VARIANT === 'development';
// A development build has no pins; its own id keeps it from being released as the production app.
const APPLICATION_ID = IS_DEVELOPMENT_BUILD ? 'com.demarc.app.dev' : 'com.demarc.app';
const CAPTURE_PERMISSIONS = {
  cameraPermission:
    'Demarc uses the camera to scan equipment labels and to add photos and video to tasks and tickets.',
  microphonePermission:
    'Demarc uses the microphone to record sound with the videos you add to tasks and tickets.',
};
const { light, dark } = THEMES;

const config: ExpoConfig = {
  name: IS_DEVELOPMENT_BUILD ? 'Demarc Dev' : 'Demarc',
  slug: 'demarc',
  scheme: 'demarc',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // The share sheet's Save Video needs it, and no plugin sets it.
      NSPhotoLibraryAddUsageDescription:
        'Demarc saves a copy of a video to your photo library when you ask it to.',
    },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would copy subscriber data and replay another phone's offline queue.
    allowBackup: false,
    // The system camera records the sound of a video, and only Expo's template asks for overlay windows.
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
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
    ['expo-camera', { ...CAPTURE_PERMISSIONS, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        ...CAPTURE_PERMISSIONS,
        photosPermission: 'Demarc attaches the photos and videos you choose to tasks and tickets.',
      },
    ],
    // Its backup rules also keep the app's files out of Android's device transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
    './plugins/withBackupExclusion.ts',
    ...(IS_DEVELOPMENT_BUILD ? [] : ['./plugins/withTransportSecurity.ts']),
  ],
};

export default config;
