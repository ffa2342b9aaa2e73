import type { MediaPicker } from '@/services/platform/MediaPicker';

export const previewMediaPicker: MediaPicker = {};
