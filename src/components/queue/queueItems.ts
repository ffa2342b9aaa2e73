import type { ChangeStatus, ChangeSummary } from '@/hooks/queue/changeSummaries';
import type { AttachmentView } from '@/types/attachments';

export type WaitingStatus = Exclude<ChangeStatus, 'failed' | 'unconfirmed'>;

const SECTIONS = ['failed', 'unsupported', 'pending'] as const;
type Section = (typeof SECTIONS)[number];

/** An unconfirmed change is not in the queue, so it has no section. */
const SECTION_BY_STATUS: Record<ChangeStatus, Section | null> = {
  failed: 'failed',
  unsupported: 'unsupported',
  pending: 'pending',
  running: 'pending',
  held: 'pending',
  unconfirmed: null,
};

export interface WaitingItem {
  type: 'waiting';
  key: string;
  summary: ChangeSummary;
  status: WaitingStatus;
  isFirst: boolean;
  isLast: boolean;
}

export interface UploadItem {
  type: 'upload';
  key: string;
  upload: AttachmentView;
  isFirst: boolean;
  isLast: boolean;
}

export type QueueItem =
  | { type: 'header'; key: Section | 'uploads'; processCount: number }
  | { type: 'failed'; key: string; summary: ChangeSummary }
  | { type: 'failedUpload'; key: string; upload: AttachmentView }
  | WaitingItem
  | UploadItem;

function buildProcessItem(summary: ChangeSummary, index: number, section: ChangeSummary[]): QueueItem {
  const { status, change } = summary;
  if (status === 'failed' || status === 'unconfirmed') return { type: 'failed', key: change.id, summary };
  return {
    type: 'waiting',
    key: change.id,
    summary,
    status,
    isFirst: index === 0,
    isLast: index === section.length - 1,
  };
}

function buildUploadItems(uploads: AttachmentView[]): QueueItem[] {
  if (uploads.length === 0) return [];
  const failedItems = uploads
    .filter(({ state }) => state === 'failed')
    .map((upload): QueueItem => ({ type: 'failedUpload', key: upload.id, upload }));
  const pendingItems = uploads
    .filter(({ state }) => state === 'pending')
    .map((upload, index, section): QueueItem => ({
      type: 'upload',
      key: upload.id,
      upload,
      isFirst: index === 0,
      isLast: index === section.length - 1,
    }));
  return [{ type: 'header', key: 'uploads', processCount: uploads.length }, ...failedItems, ...pendingItems];
}

/** Flattens the queue into section headers and rows, each section in sequence. */
export function buildQueueItems(summaries: ChangeSummary[], uploads: AttachmentView[]): QueueItem[] {
  const processItems = SECTIONS.flatMap((key): QueueItem[] => {
    const section = summaries.filter(({ status }) => SECTION_BY_STATUS[status] === key);
    if (section.length === 0) return [];
    return [{ type: 'header', key, processCount: section.length }, ...section.map(buildProcessItem)];
  });
  return [...processItems, ...buildUploadItems(uploads)];
}
