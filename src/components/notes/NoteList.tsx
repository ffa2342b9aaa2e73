import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement } from 'react';
import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { Note } from '@/types/api';
import { NoteRow } from './NoteRow';

/** A virtualized list that fills the screen. */
export function NoteList({ notes }: { notes: Note[] }): ReactElement {
  const { formatDateTime } = useTenantClock();
  const { bottomPadding } = use(ScreenLayoutContext);
  return (
    <FlashList
      // No row takes focus, so a hardware keyboard could not scroll the list.
      tabIndex={0}
      data={notes}
      keyExtractor={(note) => note.id}
      renderItem={({ item, index }) => (
        <CardSegment testID="note" isFirst={index === 0} isLast={index === notes.length - 1}>
          <NoteRow note={item} time={formatDateTime(item.createdAt)} />
        </CardSegment>
      )}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding }}
    />
  );
}
