import type { Order } from '@/types/subscribers';

const USUAL_STATUSES: Order['status'][] = ['new', 'scheduled', 'in_progress', 'completed'];

export interface TimelineStep {
  status: Order['status'];
  state: 'past' | 'current' | 'upcoming';
  /** Undefined for an upcoming step, and for a status that the history does not date. */
  at?: string;
}

/** Lists the order's history, then the statuses that usually follow its current one. */
export function listTimelineSteps({ status, history }: Pick<Order, 'status' | 'history'>): TimelineStep[] {
  const entries = history.at(-1)?.status === status ? history : [...history, { status }];
  const upcomingStatuses =
    status === 'cancelled' ? [] : USUAL_STATUSES.slice(USUAL_STATUSES.indexOf(status) + 1);
  return [
    ...entries.map((entry, index): TimelineStep => ({
      ...entry,
      state: index === entries.length - 1 ? 'current' : 'past',
    })),
    ...upcomingStatuses.map((upcomingStatus): TimelineStep => ({
      status: upcomingStatus,
      state: 'upcoming',
    })),
  ];
}
