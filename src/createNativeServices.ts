import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { CameraViewfinder } from '@/components/platform/CameraViewfinder';
import { NativeDatePicker } from '@/components/platform/NativeDatePicker';
import { expoSecureStorage } from '@/services/platform/expoSecureStorage';
import { openExpoSqliteConnection } from '@/services/platform/openExpoSqliteConnection';
import type { PlatformServices } from '@/services/platform/PlatformServices';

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
    DatePicker: NativeDatePicker,
  };
}
