import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteThread } from '@/components/notes/NoteThread';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Note } from '@/types/api';

/** The newest note comes first, so that a note shows as soon as it is added to a long thread. */
export function TicketNotesTab({ notes }: { notes: Note[] }): ReactElement {
  const { t } = useTranslation();
  if (notes.length > 0) return <NoteThread notes={[...notes].reverse()} />;
  return (
    <EmptyState
      icon={NotebookPen}
      title={t('tickets.detail.noNotesTitle')}
      message={t('tickets.detail.noNotesMessage')}
    />
  );
}
