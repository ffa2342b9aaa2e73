import type { FileStorage } from '@/services/platform/FileStorage';

export const previewFileStorage: FileStorage = {};
