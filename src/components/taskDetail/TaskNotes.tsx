import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteRow } from '@/components/notes/NoteRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Note } from '@/types/api';

const INITIAL_NOTE_COUNT = 5;
const PAGE_SIZE = 20;

/** Renders the newest notes and pages backwards, because the form's scroll view is not virtualized. */
export function TaskNotes({ notes }: { notes: Note[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTenantClock();
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  return (
    <>
      <SectionHeader title={t('taskDetail.notes.title')} count={notes.length} />
      {notes.length > visibleCount && (
        <Button
          variant="secondary"
          size="compact"
          label={t('taskDetail.notes.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ListCard>
        {notes.slice(-visibleCount).map((note) => (
          <NoteRow key={note.id} note={note} time={formatDateTime(note.createdAt)} />
        ))}
      </ListCard>
    </>
  );
}
