import { deleteUpload, listUploads, updateUpload } from '@/database/attachmentQueries';
import type { LocalDatabase } from '@/database/LocalDatabase';
import type { ApiClient } from '@/services/api/ApiClient';
import { ApiError, ConnectivityError } from '@/services/api/errors';
import type { FileStorage } from '@/services/platform/FileStorage';
import { isRejection } from '@/services/queue/sendProcess';
import type { AttachmentView, UploadErrorCode } from '@/types/attachments';
import { coalesceRuns } from '@/utils/coalesceRuns';
import { Emitter } from '@/utils/Emitter';
import { Observable } from '@/utils/Observable';
import type { AttachmentPaths } from './AttachmentPaths';
import { fetchUploadOffset, sendChunk } from './tusRequests';

const CHUNK_BYTES = 1024 * 1024;

interface UploadProgress {
  id: string;
  sentBytes: number;
}

interface Dependencies {
  api: ApiClient;
  database: LocalDatabase;
  fileStorage: FileStorage;
  paths: AttachmentPaths;
}

class UnreadableFileError extends Error {}

/** Returns undefined for an error after which the upload stays pending. */
function findRefusalCode(error: unknown): UploadErrorCode | undefined {
  if (error instanceof UnreadableFileError) return 'file_unreadable';
  if (!(error instanceof ApiError)) return undefined;
  const { code } = error.problem;
  // Both mean that the server holds another offset, which the next attempt asks for.
  if (code === 'upload_offset_mismatch' || code === 'upload_incomplete') return undefined;
  return isRejection(error.problem) ? code : undefined;
}

/** Sends the bytes of announced attachments, one file at a time, outside the queue. */
export class UploadWorker {
  /** The upload that is being sent. Its row gets `sentBytes` only when it stops, to spare a write per chunk. */
  readonly progress = new Observable<UploadProgress | null>(null);
  readonly failures = new Emitter<AttachmentView>();
  private controller = new AbortController();

  constructor(private readonly dependencies: Dependencies) {}

  /** Ends a pause, and tries each pending upload once. Never rejects: what was not sent stays pending. */
  sendUploads(): Promise<void> {
    if (this.controller.signal.aborted) this.controller = new AbortController();
    return this.runUploads();
  }

  /** Aborts the open request, and resolves when nothing more will be sent or stored until `sendUploads`. */
  pauseUploads(): Promise<void> {
    this.controller.abort();
    return this.runUploads();
  }

  async retryUpload(id: string): Promise<void> {
    const changes = { state: 'pending', errorCode: null } as const;
    await this.dependencies.database.write('records', (sql) => updateUpload(sql, id, changes));
    void this.sendUploads();
  }

  async discardUpload(upload: AttachmentView): Promise<void> {
    const { database, fileStorage, paths } = this.dependencies;
    await database.write('records', (sql) => deleteUpload(sql, upload.id));
    await fileStorage.deleteFile(paths.getUnsentPath(upload));
  }

  private readonly runUploads = coalesceRuns(() =>
    this.sendPendingUploads(this.controller.signal).catch(() => undefined),
  );

  private async sendPendingUploads(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    const uploads = (await this.dependencies.database.read(listUploads))
      .filter(({ state }) => state === 'pending')
      // Photos do not wait behind a video.
      .sort((left, right) => left.sizeBytes - left.sentBytes - (right.sizeBytes - right.sentBytes));
    for (const upload of uploads) {
      try {
        await this.sendFile(upload, signal);
        await this.confirmUpload(upload, signal);
      } catch (error) {
        await this.storeInterruption(upload, findRefusalCode(error));
        if (error instanceof ConnectivityError) return;
      } finally {
        this.progress.setValue(null);
      }
    }
  }

  private async sendFile(upload: AttachmentView, signal: AbortSignal): Promise<void> {
    const { api } = this.dependencies;
    const { id, sizeBytes } = upload;
    let offset = await fetchUploadOffset(api, id, signal);
    this.progress.setValue({ id, sentBytes: offset });
    while (offset < sizeBytes) {
      offset = await sendChunk(api, { id, offset, bytes: await this.readChunk(upload, offset) }, signal);
      this.progress.setValue({ id, sentBytes: offset });
    }
  }

  private async readChunk(upload: AttachmentView, offset: number): Promise<Uint8Array<ArrayBuffer>> {
    const { fileStorage, paths } = this.dependencies;
    const length = Math.min(CHUNK_BYTES, upload.sizeBytes - offset);
    const bytes = await fileStorage
      .readBytes(paths.getUnsentPath(upload), offset, length)
      .catch(() => undefined);
    if (bytes?.length !== length)
      throw new UnreadableFileError(
        `Cannot read ${length} bytes at offset ${offset} of attachment ${upload.id}.`,
      );
    return bytes;
  }

  private async confirmUpload(upload: AttachmentView, signal: AbortSignal): Promise<void> {
    const { api, database, fileStorage, paths } = this.dependencies;
    const params = { path: { id: upload.id } };
    const { uploadState } = await api.request(
      (client) => client.POST('/attachments/{id}/confirm', { params }),
      { signal },
    );
    if (uploadState !== 'uploaded')
      throw new Error(`Attachment ${upload.id} has uploadState "${uploadState}"; expected "uploaded".`);

    // The cached copy only spares the preview a download. A file that stays behind is removed as unreferenced.
    await fileStorage
      .moveFile(paths.getUnsentPath(upload), paths.getContentPath(upload))
      .catch(() => undefined);
    await database.write('records', (sql) => updateUpload(sql, upload.id, { state: 'uploaded' }));
  }

  private async storeInterruption(
    upload: AttachmentView,
    errorCode: UploadErrorCode | undefined,
  ): Promise<void> {
    const sentBytes = this.progress.getValue()?.sentBytes ?? upload.sentBytes;
    if (!errorCode && sentBytes === upload.sentBytes) return;
    const changes = errorCode ? ({ state: 'failed', errorCode, sentBytes: 0 } as const) : { sentBytes };
    await this.dependencies.database.write('records', (sql) => updateUpload(sql, upload.id, changes));
    if (errorCode) this.failures.emit({ ...upload, ...changes });
  }
}
