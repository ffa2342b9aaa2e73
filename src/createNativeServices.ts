import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { CameraViewfinder } from '@/components/platform/CameraViewfinder';
import { NativeDatePicker } from '@/components/platform/NativeDatePicker';
import { expoFileStorage } from '@/services/platform/expoFileStorage';
import { expoMediaPicker } from '@/services/platform/expoMediaPicker';
import { expoSecureStorage } from '@/services/platform/expoSecureStorage';
import { expoSignOnBrowser } from '@/services/platform/expoSignOnBrowser';
import { expoSmsComposer } from '@/services/platform/expoSmsComposer';
import { openExpoSqliteConnection } from '@/services/platform/openExpoSqliteConnection';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { createSocketPushService } from '@/services/realtime/createSocketPushService';

export function createNativeServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    generateId: randomUUID,
    openSqliteConnection: openExpoSqliteConnection,
    secureStorage: expoSecureStorage,
    barcodeScanner: {
      requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
      Viewfinder: CameraViewfinder,
    },
    smsComposer: expoSmsComposer,
    mediaPicker: expoMediaPicker,
    fileStorage: expoFileStorage,
    signOnBrowser: expoSignOnBrowser,
    pushService: createSocketPushService(apiUrl),
    DatePicker: NativeDatePicker,
  };
}
