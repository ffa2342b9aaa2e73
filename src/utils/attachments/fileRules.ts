import type { Tenant } from '@/types/api';
import type { AttachmentKind, Refusal } from '@/types/attachments';

/** The types that the phone sends as they are. It converts every image to JPEG first. */
const FILE_TYPES: Record<string, { kind: AttachmentKind; extension: string }> = {
  'image/jpeg': { kind: 'photo', extension: 'jpg' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'video/quicktime': { kind: 'video', extension: 'mov' },
  'application/pdf': { kind: 'document', extension: 'pdf' },
};

export function findFileKind(mime: string): AttachmentKind | undefined {
  return FILE_TYPES[mime]?.kind;
}

/** iOS chooses a file's player or viewer by its extension; it recognizes an image by content. */
export function getFileExtension(mime: string): string {
  return FILE_TYPES[mime]?.extension ?? 'bin';
}

export function findLimitViolation(
  kind: AttachmentKind,
  { sizeBytes, durationSeconds = 0 }: { sizeBytes: number; durationSeconds?: number },
  limits: Tenant['limits'],
): Refusal['reason'] | undefined {
  // Rounded as on the server: a video that was trimmed to the limit lasts a few frames more.
  if (Math.round(durationSeconds) > limits.videoSeconds) return 'tooLong';
  return sizeBytes > limits[`${kind}Bytes`] ? 'tooLarge' : undefined;
}
