import { randomUUID } from 'node:crypto';
import type { PickedFile } from '@/services/platform/MediaPicker';
import { temporaryFiles } from './FakeFileStorage';

type FakeFile = Pick<PickedFile, 'fileName' | 'mime'> & Partial<PickedFile> & { bytes: Buffer };

function storeFile({ bytes, ...file }: FakeFile) {
  const uri = `file:///picker/${randomUUID()}`;
  temporaryFiles.set(uri, bytes);
  return { sizeBytes: bytes.length, ...file, uri };
}

export class FakeMediaPicker {
  isCameraPermitted = true;
  /** What the user picks next. With null, the picker stays open. */
  nextFiles: FakeFile[] | null = [];
  /** What Android delivers after it has killed the app. */
  pendingFiles: FakeFile[] = [];
  /** What `renderJpeg` produces from the bytes of an image. */
  convertImage = (bytes: Buffer) => bytes;
  readonly openedSources: string[] = [];
  readonly sharedFiles: (Buffer | undefined)[] = [];
  readonly renderedSizes: number[] = [];

  async requestCameraPermission() {
    return this.isCameraPermitted;
  }

  async pickFiles(source: string) {
    this.openedSources.push(source);
    return this.nextFiles?.splice(0).map(storeFile) ?? new Promise<never>(() => undefined);
  }

  async recoverFiles() {
    return this.pendingFiles.splice(0).map(storeFile);
  }

  async renderJpeg({ uri, fileName, mime }: PickedFile, maxPixels: number) {
    const bytes = temporaryFiles.get(uri);
    if (!bytes || !mime.startsWith('image/')) throw new Error(`File "${uri}" is not an image.`);
    this.renderedSizes.push(maxPixels);
    return storeFile({ fileName, mime: 'image/jpeg', bytes: this.convertImage(bytes) });
  }

  async shareFile({ uri }: PickedFile) {
    this.sharedFiles.push(temporaryFiles.get(uri));
  }

  releaseFile({ uri }: PickedFile) {
    temporaryFiles.delete(uri);
  }
}
