import type { Settings } from '../../settings.js';

export type FileStorage = object;

export function createFileStorage(settings: Settings): FileStorage {
  return { settings };
}
