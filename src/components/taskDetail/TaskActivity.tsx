import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteThread } from '@/components/notes/NoteThread';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Tone } from '@/constants/theme';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Schemas, Task } from '@/types/api';

const TICKET_TONES: Record<Schemas['TicketSummary']['status'], Tone> = {
  open: 'info',
  pending: 'warning',
  resolved: 'success',
  closed: 'neutral',
};

/** The task's notes, and the tickets that were raised from it. The completion note shows among the fields. */
export function TaskActivity({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTenantClock();
  return (
    <>
      <NoteThread notes={task.notes.filter((note) => note.id !== task.completionNoteId)} />
      {task.tickets.length > 0 && (
        <>
          <SectionHeader title={t('taskDetail.tickets.title')} count={task.tickets.length} />
          <ListCard>
            {task.tickets.map(({ id, subject, status, createdAt }) => (
              <ListRow
                key={id}
                leading={<IconBadge icon={Flag} tone="warning" />}
                title={subject}
                subtitle={formatDateTime(createdAt)}
                trailing={
                  <Pill tone={TICKET_TONES[status]} label={t(`taskDetail.tickets.status.${status}`)} />
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
