/**
 * A path relative to the document directory, or to the cache directory, which the system may empty.
 * An absolute URI is never stored, because an iOS upgrade moves both directories.
 */
export type StoragePath = `${'document' | 'cache'}/${string}`;

/** The app's own files. A write creates the missing directories. */
export interface FileStorage {
  /** Copies a file that `MediaPicker` returned. */
  importFile(sourceUri: string, path: StoragePath): Promise<void>;
  /** Returns a URI that a view can load, or null if the file does not exist. */
  findUri(path: StoragePath): Promise<string | null>;
  /** Returns 0 if the file does not exist. */
  getSize(path: StoragePath): Promise<number>;
  /** Reads at most `length` bytes, without loading the rest of the file. */
  readBytes(path: StoragePath, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  appendBytes(path: StoragePath, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  moveFile(sourcePath: StoragePath, destinationPath: StoragePath): Promise<void>;
  listFileNames(directory: StoragePath): Promise<string[]>;
  /** Does nothing if the file does not exist. So does `deleteDirectory`. */
  deleteFile(path: StoragePath): Promise<void>;
  deleteDirectory(directory: StoragePath): Promise<void>;
  /** Hands the file to the system. Rejects if no app can show it. */
  openInViewer(path: StoragePath, mime: string): Promise<void>;
}
