import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Note } from '@/types/api';
import { NoteRow } from './NoteRow';

export function NoteThread({ notes }: { notes: Note[] }): ReactElement {
  const { formatDateTime } = useTenantClock();
  return (
    <ListCard>
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} time={formatDateTime(note.createdAt)} />
      ))}
    </ListCard>
  );
}
