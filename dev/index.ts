import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/createNativeServices';
import { createPreviewServices } from './fakes/createPreviewServices';
import { keepCoveredScreensInLayout } from './fakes/keepCoveredScreensInLayout';
import { emulateFontScale } from './fakes/previewFontScale';

// The API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

const isPreview = Platform.OS === 'web';
if (isPreview) {
  emulateFontScale();
  keepCoveredScreensInLayout();
}
const services = isPreview ? createPreviewServices(apiUrl) : createNativeServices(apiUrl);
const app = createElement(App, { services });
registerRootComponent(() => app);
