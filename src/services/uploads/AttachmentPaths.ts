import type { StoragePath } from '@/services/platform/FileStorage';
import type { AttachmentFile } from '@/types/attachments';
import { getFileExtension } from '@/utils/attachments/fileRules';

/** Where one account keeps its files. No path contains a name that the user chose. */
export class AttachmentPaths {
  /** Holds the only copy of each file until the server confirms it. */
  readonly unsentDirectory: StoragePath;
  readonly cacheDirectory: StoragePath;

  constructor(storageKey: string) {
    this.unsentDirectory = `document/uploads/${storageKey}`;
    this.cacheDirectory = `cache/attachments/${storageKey}`;
  }

  getUnsentPath({ id, mime }: AttachmentFile): StoragePath {
    return `${this.unsentDirectory}/${id}.${getFileExtension(mime)}`;
  }

  getContentPath({ id, mime }: AttachmentFile): StoragePath {
    return `${this.cacheDirectory}/${id}.${getFileExtension(mime)}`;
  }

  getThumbnailPath({ id }: AttachmentFile): StoragePath {
    return `${this.cacheDirectory}/${id}.thumbnail.jpg`;
  }
}
