import type { Tone } from '@/constants/theme';
import type { TicketPriority, TicketStatus } from '@/types/tickets';

export const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  pending: 'warning',
  resolved: 'success',
  closed: 'neutral',
};

export const PRIORITY_TONES: Record<TicketPriority, Tone> = {
  low: 'neutral',
  normal: 'neutral',
  high: 'danger',
};
