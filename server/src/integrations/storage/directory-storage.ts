import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { ProblemError } from '../../http/problems.js';
import type { ByteRange, FileStorage } from './file-storage.js';

const DIRECTORY_MODE = 0o750;
/** Most photos fit one block. A slow download holds two blocks in memory. */
const READ_BLOCK_BYTES = 1024 * 1024;

function rethrowWriteError(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ENOSPC' && error.code !== 'EDQUOT') throw error;
  throw new ProblemError('storage_full', 'The volume of MEDIA_DIRECTORY has no space left.');
}

async function withOpenFile<Result>(
  path: string,
  operation: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(path);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

/** Fails at start, where the first upload would otherwise fail on a technician's phone. */
function createWritableDirectory(path: string): void {
  try {
    mkdirSync(path, { recursive: true, mode: DIRECTORY_MODE });
    accessSync(path, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`MEDIA_DIRECTORY is "${path}"; expected a writable directory (${code}).`, { cause });
  }
}

export class DirectoryStorage implements FileStorage {
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = resolve(directory);
    createWritableDirectory(this.directory);
  }

  async getSize(key: string): Promise<number> {
    try {
      // On NFS, `stat` of a path may return a cached size; opening the file revalidates it.
      return (await withOpenFile(this.getPath(key), (file) => file.stat())).size;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 0;
      throw error;
    }
  }

  async openReadStream(key: string, range?: ByteRange): Promise<Readable> {
    return (await open(this.getPath(key))).createReadStream({ ...range, highWaterMark: READ_BLOCK_BYTES });
  }

  async appendBytes(key: string, chunks: Uint8Array[]): Promise<void> {
    const path = this.getPath(key);
    await mkdir(dirname(path), { recursive: true, mode: DIRECTORY_MODE }).catch(rethrowWriteError);
    await writeFile(path, chunks, { flag: 'a', mode: 0o640 }).catch(rethrowWriteError);
  }

  async flushFile(key: string): Promise<void> {
    const path = this.getPath(key);
    // A new file is durable only with the directory entries that lead to it.
    for (const entryPath of [path, dirname(path), this.directory])
      await withOpenFile(entryPath, (file) => file.sync()).catch(rethrowWriteError);
  }

  removeFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  /** Keys are random, so their first two characters spread the files over 256 subdirectories. */
  private getPath(key: string): string {
    return join(this.directory, key.slice(0, 2), key);
  }
}
