import { i18n } from '@/locales/i18n';
import type { Tenant } from '@/types/api';
import type { AttachmentKind, AttachmentView, Refusal, UploadErrorCode } from '@/types/attachments';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Each has a sentence under `attachments.failure`. */
const DESCRIBED_CODES = [
  'file_damaged',
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'file_unreadable',
  'storage_full',
  'video_too_long',
] as const satisfies UploadErrorCode[];

function countMegabytes(byteCount: number): number {
  const megabytes = byteCount / MEGABYTE;
  return Number(megabytes.toFixed(megabytes < 10 ? 1 : 0));
}

export function formatSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? i18n.t('attachments.size.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : i18n.t('attachments.size.megabytes', { size: countMegabytes(byteCount) });
}

/** Returns "61 of 96 MB", or the size alone while there is no progress to show. */
export function formatTransferredSize(byteCount: number, sizeBytes: number): string {
  const total = formatSize(sizeBytes);
  if (byteCount === 0 || sizeBytes < MEGABYTE) return total;
  return i18n.t('attachments.size.part', { part: countMegabytes(byteCount), total });
}

export function formatPercent(byteCount: number, sizeBytes: number): string {
  return i18n.t('attachments.state.percent', { percent: Math.floor((100 * byteCount) / sizeBytes) });
}

export function formatLimits(
  kind: AttachmentKind,
  limits: Tenant['limits'],
): { size: string; duration: string } {
  return {
    size: formatSize(limits[`${kind}Bytes`]),
    duration: i18n.t('attachments.minutes', { count: limits.videoSeconds / 60 }),
  };
}

export function formatUploadTitle({ parent, kind }: AttachmentView): string {
  return i18n.t(`attachments.title.${parent.type}.${kind}`);
}

export function describeRefusals(refusals: Refusal[], limits: Tenant['limits']): string {
  return refusals
    .map(({ reason, fileName, kind = 'photo' }) =>
      i18n.t(`attachments.refusal.${reason}`, { fileName, ...formatLimits(kind, limits) }),
    )
    .join('\n');
}

export function describeUploadFailure({ errorCode, kind }: AttachmentView, limits: Tenant['limits']): string {
  const code = DESCRIBED_CODES.find((describedCode) => describedCode === errorCode) ?? 'other';
  return i18n.t(`attachments.failure.${code}`, formatLimits(kind, limits));
}
