import { createNativeServices } from '@/createNativeServices';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { openPreviewSqliteConnection } from './openPreviewSqliteConnection';
import { API_URL_KEY } from './previewControls';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewFileStorage } from './previewFileStorage';
import { previewMediaPicker } from './previewMediaPicker';
import { previewSignOnBrowser } from './previewSignOnBrowser';
import { previewSmsComposer } from './previewSmsComposer';
import { PreviewViewfinder } from './PreviewViewfinder';
import { requestPreviewCameraPermission } from './requestPreviewCameraPermission';
import { withPreviewMessages } from './withPreviewMessages';

/** Replaces the services that a browser lacks. SQLite is the real one. */
export function createPreviewServices(defaultApiUrl: string): PlatformServices {
  const nativeServices = createNativeServices(localStorage.getItem(API_URL_KEY) ?? defaultApiUrl);
  return {
    ...nativeServices,
    openSqliteConnection: openPreviewSqliteConnection,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
    },
    barcodeScanner: {
      requestPermission: requestPreviewCameraPermission,
      Viewfinder: PreviewViewfinder,
    },
    smsComposer: previewSmsComposer,
    mediaPicker: previewMediaPicker,
    fileStorage: previewFileStorage,
    signOnBrowser: previewSignOnBrowser,
    pushService: withPreviewMessages(nativeServices.pushService),
    DatePicker: PreviewDatePicker,
  };
}
