import type { FileStorage } from './FileStorage';

export const expoFileStorage: FileStorage = {};
