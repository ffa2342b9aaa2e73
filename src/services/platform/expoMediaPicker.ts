import type { MediaPicker } from './MediaPicker';

export const expoMediaPicker: MediaPicker = {};
