import type { Readable } from 'node:stream';
import type { Settings } from '../../settings.js';
import { DirectoryStorage } from './directory-storage.js';

/** Both ends are inclusive, as in a `Range` header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by generated key. A write throws `storage_full` if there is no space for it. */
export interface FileStorage {
  /** Returns 0 if the file does not exist. */
  getSize(key: string): Promise<number>;
  /** Rejects if the file does not exist. */
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Creates the file if it does not exist. The caller excludes other writers. */
  appendBytes(key: string, chunks: Uint8Array[]): Promise<void>;
  /** Makes the appended bytes survive a power failure. */
  flushFile(key: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(key: string): Promise<void>;
}

export function createFileStorage(settings: Settings): FileStorage {
  return new DirectoryStorage(settings.MEDIA_DIRECTORY);
}
