import { CAMERA_PERMISSION_KEY } from './previewControls';

export async function requestPreviewCameraPermission(): Promise<boolean> {
  const permission = localStorage.getItem(CAMERA_PERMISSION_KEY);
  if (permission === 'failed') throw new Error(`localStorage "${CAMERA_PERMISSION_KEY}" is "failed".`);
  return permission !== 'denied';
}
