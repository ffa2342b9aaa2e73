import { Semaphore } from 'async-mutex';
import { insertAttachments } from '@/database/attachmentQueries';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { ApiClient } from '@/services/api/ApiClient';
import { hasProblemCode, UnexpectedResponseError } from '@/services/api/errors';
import type { FileStorage, StoragePath } from '@/services/platform/FileStorage';
import type { AttachmentFile, AttachmentParent, AttachmentView } from '@/types/attachments';
import type { AttachmentPaths } from './AttachmentPaths';

const CHUNK_BYTES = 1024 * 1024;
const CHUNK_TIMEOUT_MS = 120_000;
/** Leaves connections to the server free for the queue. */
const MAX_THUMBNAIL_REQUESTS = 3;

interface Dependencies {
  api: ApiClient;
  database: LocalDatabase;
  fileStorage: FileStorage;
  paths: AttachmentPaths;
}

export interface LocalFile {
  path: StoragePath;
  uri: string;
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Fetches attachments into the cache. Views load local files only, so every byte passes the key pin. */
export class AttachmentDownloader {
  private readonly thumbnailSemaphore = new Semaphore(MAX_THUMBNAIL_REQUESTS);

  constructor(private readonly dependencies: Dependencies) {}

  /** Stores the record's uploaded attachments, and returns their count. None is ever deleted, so the list only grows. */
  async fetchList({ type: parentType, id: parentId }: AttachmentParent): Promise<number> {
    const { api, database } = this.dependencies;
    let attachmentCount = 0;
    let cursor: string | undefined;
    try {
      do {
        const params = { query: { parentType, parentId, cursor } };
        const page = await api.request((client) => client.GET('/attachments', { params }));
        const items = page.items.filter(({ uploadState }) => uploadState === 'uploaded');
        if (items.length > 0)
          await database.write('records', (sql) => insertAttachments(sql, items, 'uploaded'));
        attachmentCount += items.length;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
    } catch (error) {
      // The server does not know a ticket whose creation is still queued.
      if (!hasProblemCode(error, 'not_found')) throw error;
    }
    return attachmentCount;
  }

  /** Returns the URI of the image for a tile, or null if the attachment has none. */
  async loadThumbnail(attachment: AttachmentView, signal: AbortSignal): Promise<string | null> {
    const { api, fileStorage, paths } = this.dependencies;
    const path = paths.getThumbnailPath(attachment);
    const storedUri = await fileStorage.findUri(path);
    if (storedUri || !attachment.mime.startsWith('image/')) return storedUri;
    if (attachment.state !== 'uploaded') return fileStorage.findUri(paths.getUnsentPath(attachment));

    const { headers, bytes } = await this.thumbnailSemaphore.runExclusive(() =>
      api.requestBytes({ method: 'GET', path: `/attachments/${attachment.id}/thumbnail` }, { signal }),
    );
    if (!headers.get('Content-Type')?.startsWith('image/'))
      throw new UnexpectedResponseError(`The thumbnail of attachment ${attachment.id} is not an image.`);
    const partialPath: StoragePath = `${path}.part`;
    await fileStorage.deleteFile(partialPath);
    await fileStorage.appendBytes(partialPath, bytes);
    await fileStorage.moveFile(partialPath, path);
    return fileStorage.findUri(path);
  }

  /** Returns the whole file on the phone, downloading it first if necessary. */
  async loadContent(attachment: AttachmentFile, options: DownloadOptions): Promise<LocalFile> {
    const { fileStorage, paths } = this.dependencies;
    const contentPath = paths.getContentPath(attachment);
    for (const path of [paths.getUnsentPath(attachment), contentPath]) {
      const uri = await fileStorage.findUri(path);
      if (uri) return { path, uri };
    }
    await this.downloadContent(attachment, contentPath, options);
    return this.loadContent(attachment, options);
  }

  /** Downloads in ranges, so that a video is never in memory and an interrupted download resumes. */
  private async downloadContent(
    { id, sizeBytes }: AttachmentFile,
    path: StoragePath,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    const { api, fileStorage } = this.dependencies;
    const partialPath: StoragePath = `${path}.part`;
    let offset = await fileStorage.getSize(partialPath);
    while (offset < sizeBytes) {
      onProgress(offset);
      const endOffset = Math.min(offset + CHUNK_BYTES, sizeBytes);
      const { bytes } = await api.requestBytes(
        {
          method: 'GET',
          path: `/attachments/${id}/content`,
          headers: { Range: `bytes=${offset}-${endOffset - 1}` },
        },
        { signal, timeoutMs: CHUNK_TIMEOUT_MS },
      );
      if (bytes.length !== endOffset - offset)
        throw new UnexpectedResponseError(`Received ${bytes.length} bytes; expected ${endOffset - offset}.`);
      // The system may have emptied the cache during the request.
      if ((await fileStorage.getSize(partialPath)) === offset)
        await fileStorage.appendBytes(partialPath, bytes);
      offset = await fileStorage.getSize(partialPath);
    }
    await fileStorage.moveFile(partialPath, path);
  }
}
