import { ProblemError } from '../../http/problems.js';
import type { Attachment } from './attachments.schemas.js';

export interface StoredFile {
  sizeBytes: number;
  readBytes(length: number, offset: number): Promise<Buffer>;
}

/** A verdict on the file itself, as opposed to a failure of the server. */
export class FileRefusedError extends ProblemError {
  constructor(
    readonly code: NonNullable<Attachment['failureCode']>,
    detail: string,
  ) {
    super(code, detail);
  }
}
