import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketSummaryRow } from '@/components/tickets/TicketSummaryRow';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTaskTickets } from '@/hooks/tickets/useTicketSummaries';
import type { Task } from '@/types/api';
import { TaskNotes } from './TaskNotes';

/** The task's notes, and the tickets that were raised from it. The completion note shows among the fields. */
export function TaskActivity({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const notes = task.notes.filter((note) => note.id !== task.completionNoteId);
  const tickets = useTaskTickets(task);
  return (
    <>
      {notes.length > 0 && <TaskNotes notes={notes} />}
      {tickets.length > 0 && (
        <>
          <SectionHeader title={t('taskDetail.tickets.title')} count={tickets.length} />
          <ListCard>
            {tickets.map((ticket) => (
              <TicketSummaryRow key={ticket.id} ticket={ticket} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
