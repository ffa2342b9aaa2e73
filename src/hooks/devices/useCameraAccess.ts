import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { useServices } from '@/hooks/useServices';

export interface CameraAccess {
  status: 'pending' | 'granted' | 'denied' | 'failed';
  requestAccess(): void;
  reportFailure(): void;
  /** Opens the system settings, and checks the permission again when the user returns. */
  openSettings(): void;
}

export function useCameraAccess(): CameraAccess {
  const { barcodeScanner } = useServices();
  const [status, setStatus] = useState<CameraAccess['status']>('pending');
  const isInSettings = useRef(false);

  const requestAccess = useCallback(() => {
    barcodeScanner.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [barcodeScanner]);

  useEffect(() => {
    requestAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android's prompt also changes the app state, so a request on every return would repeat forever.
      if (appState !== 'active' || !isInSettings.current) return;
      isInSettings.current = false;
      requestAccess();
    });
    return () => subscription.remove();
  }, [requestAccess]);

  return {
    status,
    requestAccess,
    reportFailure: () => setStatus('failed'),
    openSettings() {
      isInSettings.current = true;
      void Linking.openSettings();
    },
  };
}
