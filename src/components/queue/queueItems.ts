import type { ChangeStatus, ChangeSummary } from '@/hooks/queue/changeSummaries';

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

export type QueueItem =
  | { type: 'header'; key: Section; processCount: number }
  | { type: 'failed'; key: string; summary: ChangeSummary }
  | WaitingItem;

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

/** Flattens the queue into section headers and rows, each section in sequence. */
export function buildQueueItems(summaries: ChangeSummary[]): QueueItem[] {
  return SECTIONS.flatMap((key): QueueItem[] => {
    const section = summaries.filter(({ status }) => SECTION_BY_STATUS[status] === key);
    if (section.length === 0) return [];
    return [{ type: 'header', key, processCount: section.length }, ...section.map(buildProcessItem)];
  });
}
