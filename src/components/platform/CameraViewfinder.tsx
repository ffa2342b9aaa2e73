import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '@/services/platform/PlatformServices';

const LABEL_SYMBOLOGIES: BarcodeSettings = { barcodeTypes: ['code128', 'code39', 'datamatrix', 'qr'] };

export function CameraViewfinder({ isTorchOn, onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={LABEL_SYMBOLOGIES}
      // On Android `data` is ML Kit's display value, which omits the `WIFI:` prefix and control characters.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}
