import Barcode from 'lucide-react-native/icons/barcode';
import { useEffect, type CSSProperties, type ReactElement } from 'react';
import type { ViewfinderProps } from '@/services/platform/PlatformServices';
import { SCAN_EVENT } from './previewControls';

/** Stands in for the camera. A click asks for the payload to scan. */
export function PreviewViewfinder({ isTorchOn, onScan }: ViewfinderProps): ReactElement {
  useEffect(() => {
    const handleScan = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener(SCAN_EVENT, handleScan);
    return () => window.removeEventListener(SCAN_EVENT, handleScan);
  }, [onScan]);

  const promptForPayload = (): void => {
    const payload = window.prompt('Barcode payload');
    if (payload) onScan(payload);
  };
  const background = `radial-gradient(circle at 42% 35%, ${isTorchOn ? '#9A9BA0' : '#4B4C51'}, #1B1C1F)`;

  return (
    <button
      aria-label="Simulate a barcode"
      data-testid="viewfinder"
      onClick={promptForPayload}
      style={{ ...VIEWFINDER_STYLE, background }}
    >
      <Barcode size={96} color="#DADAE0" strokeWidth={1.75} />
    </button>
  );
}

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  border: 0,
  cursor: 'pointer',
};
