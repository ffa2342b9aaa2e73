import type { Problem, Schemas } from './api';

export type Attachment = Schemas['Attachment'];
export type AttachmentKind = Attachment['kind'];

export interface AttachmentParent {
  type: Attachment['parentType'];
  id: string;
}

/** The payload of an attachment process. The paths of the file on the phone derive from it. */
export type AttachmentFile = Pick<Attachment, 'id' | 'kind' | 'mime' | 'sizeBytes' | 'fileName'>;

export type UploadErrorCode = Problem['code'] | 'file_unreadable';

/** An attachment as the phone knows it, from a queued process or from a stored row. */
export interface AttachmentView extends AttachmentFile {
  parent: AttachmentParent;
  createdAt: string;
  state: 'pending' | 'failed' | 'uploaded';
  /** True until the server has accepted `POST /attachments`. Until then the queue owns Retry and Discard. */
  isQueued: boolean;
  sentBytes: number;
  errorCode: UploadErrorCode | null;
}

/** Why the phone did not queue a picked file. */
export interface Refusal {
  fileName: string;
  reason: 'empty' | 'unsupported' | 'unreadable' | 'tooLarge' | 'tooLong' | 'storageFailed';
  /** Set when the file exceeds a limit of its kind. */
  kind?: AttachmentKind;
}
