/** The contents of the files that `FakeMediaPicker` returns, by URI. */
export const temporaryFiles = new Map<string, Buffer>();

export class FakeFileStorage {
  readonly files = new Map<string, Buffer>();
  /** The length of every read. */
  readonly readLengths: number[] = [];
  readonly viewedFiles: { bytes: Buffer; mime: string }[] = [];
  /** An iOS upgrade changes it. */
  rootUri = 'file:///container-1';
  isFull = false;

  async importFile(sourceUri: string, path: string) {
    const bytes = temporaryFiles.get(sourceUri);
    if (!bytes) throw new Error(`File "${sourceUri}" does not exist.`);
    this.writeFile(path, bytes);
  }

  async findUri(path: string) {
    return this.files.has(path) ? `${this.rootUri}/${path}` : null;
  }

  async getSize(path: string) {
    return this.files.get(path)?.length ?? 0;
  }

  async readBytes(path: string, offset: number, length: number) {
    this.readLengths.push(length);
    return new Uint8Array(this.readFile(path).subarray(offset, offset + length));
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    this.writeFile(path, Buffer.concat([this.files.get(path) ?? Buffer.alloc(0), bytes]));
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.files.set(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async listFileNames(directory: string) {
    return this.listPaths(directory).map((path) => path.slice(directory.length + 1));
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(directory: string) {
    for (const path of this.listPaths(directory)) this.files.delete(path);
  }

  async openInViewer(path: string, mime: string) {
    this.viewedFiles.push({ bytes: this.readFile(path), mime });
  }

  listPaths(directory: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  /** Does what the system does when storage is low. */
  async clearCacheDirectory() {
    temporaryFiles.clear();
    await this.deleteDirectory('cache');
  }

  private readFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File "${path}" does not exist.`);
    return bytes;
  }

  private writeFile(path: string, bytes: Uint8Array) {
    if (this.isFull) throw new Error('No space left on device');
    this.files.set(path, Buffer.from(bytes));
  }
}
