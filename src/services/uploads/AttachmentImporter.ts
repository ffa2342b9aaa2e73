import { Mutex } from 'async-mutex';
import { listStoredAttachments } from '@/database/attachmentQueries';
import type { FileStorage } from '@/services/platform/FileStorage';
import {
  ImageWriteError,
  type MediaPicker,
  type MediaSource,
  type PickedFile,
} from '@/services/platform/MediaPicker';
import type { Account } from '@/services/session/Account';
import type { AttachmentFile, AttachmentParent, Refusal } from '@/types/attachments';
import { findFileKind, findLimitViolation } from '@/utils/attachments/fileRules';
import { Emitter } from '@/utils/Emitter';
import { Observable } from '@/utils/Observable';
import type { AttachmentPaths } from './AttachmentPaths';
import { buildUnsentIdPredicate } from './attachmentViews';
import { clearOpenPick, findOpenPick, saveOpenPick, type IdentifiedFile } from './openPick';

const MAX_PHOTO_PIXELS = 2_560;
const THUMBNAIL_PIXELS = 400;
const MAX_FILE_NAME_LENGTH = 100;

export interface ImportResult {
  parent: AttachmentParent;
  addedCount: number;
  refusals: Refusal[];
  /** The files refused with `storageFailed`. They are kept, and `importFiles` takes them again. */
  unstoredFiles: IdentifiedFile[];
}

export interface RefusedRecording {
  file: IdentifiedFile;
  reason: Refusal['reason'];
}

type RefusalCause = Omit<Refusal, 'fileName'>;

interface Dependencies extends Pick<Account, 'storageKey' | 'database' | 'profile' | 'queue'> {
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  paths: AttachmentPaths;
  generateId(): string;
}

function buildFileName(original: PickedFile, converted: PickedFile): string {
  const fileName =
    original.mime === converted.mime ? original.fileName : `${original.fileName.replace(/\.\w+$/, '')}.jpg`;
  return [...fileName].slice(-MAX_FILE_NAME_LENGTH).join('');
}

/** Takes files from the camera or a picker, checks them, copies them to app storage and queues them. */
export class AttachmentImporter {
  /** The results of imports whose screen closed before they ended. */
  readonly backgroundResults = new Emitter<ImportResult>();
  /** A recording over a limit, until the user has saved or discarded it. Android's camera takes no size limit. */
  readonly refusedRecording = new Observable<RefusedRecording | undefined>(undefined);
  /** Keeps `removeUnreferencedFiles` away from a file that has been copied and is about to be queued. */
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Opens the camera or a picker, after noting what it is for in case the app is killed meanwhile. */
  async pickFiles(parent: AttachmentParent, source: MediaSource): Promise<IdentifiedFile[]> {
    const { storageKey, mediaPicker, profile } = this.dependencies;
    await saveOpenPick({ storageKey, parent, source });
    const files = this.identifyFiles(
      await mediaPicker.pickFiles(source, profile.getValue().tenant.limits.videoSeconds),
      source,
    );
    await saveOpenPick({ storageKey, parent, files });
    return files;
  }

  async importFiles(parent: AttachmentParent, files: IdentifiedFile[]): Promise<ImportResult> {
    const result: ImportResult = { parent, addedCount: 0, refusals: [], unstoredFiles: [] };
    for (const file of files) {
      const cause = await this.mutex.runExclusive(() => this.importFile(parent, file));
      const refusal = cause && { ...cause, fileName: file.fileName };
      if (file.isRecording && refusal?.kind === 'video') {
        // The camera returns one file. It stays in the open pick, so that the next launch offers it again.
        this.refusedRecording.setValue({ file, reason: refusal.reason });
        await saveOpenPick({ storageKey: this.dependencies.storageKey, parent, files });
        return result;
      }

      if (refusal) result.refusals.push(refusal);
      else result.addedCount += 1;
      // A capture has no other copy. Storing also fails when the session expired while the camera was open.
      if (refusal?.reason === 'storageFailed') result.unstoredFiles.push(file);
      else this.dependencies.mediaPicker.releaseFile(file);
    }
    await clearOpenPick(files, result.unstoredFiles);
    return result;
  }

  /** Stops offering the refused recording. Its temporary file is the caller's to release. */
  clearRefusedRecording({ file }: RefusedRecording): Promise<void> {
    this.refusedRecording.setValue(undefined);
    return clearOpenPick([file]);
  }

  /** Imports what this user had picked, or was picking, when the app was killed or the session expired. */
  async recoverFiles(): Promise<ImportResult | undefined> {
    const { storageKey, mediaPicker, database } = this.dependencies;
    const openPick = await findOpenPick();
    if (openPick?.storageKey !== storageKey) return undefined;
    // Cleared first, so that a file that crashes the app does not do so at every launch.
    await clearOpenPick(openPick.files);

    const { parent, source, files = this.identifyFiles(await mediaPicker.recoverFiles(), source) } = openPick;
    const newFiles = await database.read(async (sql) => {
      const isUnsent = await buildUnsentIdPredicate(sql);
      const stored = await listStoredAttachments(sql, parent.id);
      return files.filter(({ id }) => !isUnsent(id) && !stored.some((attachment) => attachment.id === id));
    });
    return this.importFiles(parent, newFiles);
  }

  /** Deletes the files that a Discard, or a kill between the copy and the enqueue, left behind. */
  removeUnreferencedFiles(): Promise<void> {
    const { database, fileStorage, paths } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const fileNames = await fileStorage.listFileNames(paths.unsentDirectory);
      if (fileNames.length === 0) return;
      const isUnsent = await database.read(buildUnsentIdPredicate);
      for (const fileName of fileNames)
        if (!isUnsent(fileName.replace(/\..*/, '')))
          await fileStorage.deleteFile(`${paths.unsentDirectory}/${fileName}`);
    });
  }

  private identifyFiles(files: PickedFile[], source: MediaSource | undefined): IdentifiedFile[] {
    return files.map((file) => ({
      ...file,
      id: this.dependencies.generateId(),
      isRecording: source === 'video',
    }));
  }

  private async importFile(
    parent: AttachmentParent,
    original: IdentifiedFile,
  ): Promise<RefusalCause | undefined> {
    const { mediaPicker } = this.dependencies;
    if (original.sizeBytes === 0) return { reason: 'empty' };
    // A JPEG is converted too: its name and type may misstate its content.
    if (!original.mime.startsWith('image/')) return this.checkAndStoreFile(parent, original, original);

    let jpeg: PickedFile;
    try {
      jpeg = await mediaPicker.renderJpeg(original, MAX_PHOTO_PIXELS);
    } catch (error) {
      return { reason: error instanceof ImageWriteError ? 'storageFailed' : 'unreadable' };
    }
    return this.checkAndStoreFile(parent, original, jpeg).finally(() => mediaPicker.releaseFile(jpeg));
  }

  private async checkAndStoreFile(
    parent: AttachmentParent,
    original: IdentifiedFile,
    file: PickedFile,
  ): Promise<RefusalCause | undefined> {
    const kind = findFileKind(file.mime);
    if (!kind) return { reason: 'unsupported' };
    const reason = findLimitViolation(kind, file, this.dependencies.profile.getValue().tenant.limits);
    if (reason) return { reason, kind };

    const { mime, sizeBytes } = file;
    const payload = { id: original.id, kind, mime, sizeBytes, fileName: buildFileName(original, file) };
    try {
      await this.storeAndEnqueue(parent, file, payload);
      return undefined;
    } catch {
      return { reason: 'storageFailed' };
    }
  }

  private async storeAndEnqueue(
    parent: AttachmentParent,
    file: PickedFile,
    payload: AttachmentFile,
  ): Promise<void> {
    const { fileStorage, paths, queue } = this.dependencies;
    const path = paths.getUnsentPath(payload);
    try {
      await fileStorage.importFile(file.uri, path);
      // A tile with no thumbnail shows an icon.
      if (payload.kind !== 'document') await this.storeThumbnail(file, payload).catch(() => undefined);
      await queue.enqueueProcess({ kind: `${parent.type}_attachment`, recordId: parent.id, payload });
    } catch (error) {
      await fileStorage.deleteFile(path);
      throw error;
    }
  }

  private async storeThumbnail(file: PickedFile, payload: AttachmentFile): Promise<void> {
    const { mediaPicker, fileStorage, paths } = this.dependencies;
    const thumbnail = await mediaPicker.renderJpeg(file, THUMBNAIL_PIXELS);
    await fileStorage.importFile(thumbnail.uri, paths.getThumbnailPath(payload));
    mediaPicker.releaseFile(thumbnail);
  }
}
