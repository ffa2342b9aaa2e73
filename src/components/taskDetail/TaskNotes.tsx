import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '@/components/devices/FullScreenModal';
import { NoteList } from '@/components/notes/NoteList';
import { NoteRow } from '@/components/notes/NoteRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Note } from '@/types/api';

const MAX_INLINE_NOTE_COUNT = 5;

/** The newest notes. The form's scroll view is not virtualized, so a longer thread opens in its own list. */
export function TaskNotes({ notes }: { notes: Note[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useTenantClock();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t('taskDetail.notes.title');
  const closeList = (): void => setIsListOpen(false);
  return (
    <>
      <SectionHeader title={title} count={notes.length} />
      <ListCard>
        {notes.slice(-MAX_INLINE_NOTE_COUNT).map((note) => (
          <NoteRow key={note.id} note={note} time={formatDateTime(note.createdAt)} />
        ))}
      </ListCard>
      {notes.length > MAX_INLINE_NOTE_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          label={t('taskDetail.notes.showAll')}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <FullScreenModal label={title} onClose={closeList}>
          <StackScreen
            title={title}
            subtitle={t('taskDetail.notes.order')}
            backVariant="close"
            onBack={closeList}
          >
            <NoteList notes={[...notes].reverse()} />
          </StackScreen>
        </FullScreenModal>
      )}
    </>
  );
}
