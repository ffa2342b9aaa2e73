import { FlashList } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { NoteRow } from '@/components/notes/NoteRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import type { Note } from '@/types/api';

interface TicketNotesTabProps {
  /** Oldest first. */
  notes: Note[];
  /** Scrolls with the notes. */
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The newest note comes first, so that a note shows as soon as it is added to a long thread. */
export function TicketNotesTab({ notes, notice, onRefresh }: TicketNotesTabProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useTenantClock();
  const { bottomPadding } = use(ScreenLayoutContext);
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlashList
      // No row takes focus, so a hardware keyboard could not scroll the list.
      tabIndex={0}
      data={[...notes].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment testID="ticket-note" isFirst={index === 0} isLast={index === notes.length - 1}>
          <NoteRow note={item} time={formatDateTime(item.createdAt)} />
        </CardSegment>
      )}
      // By default a new note would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      ListEmptyComponent={
        <EmptyState
          icon={NotebookPen}
          title={t('tickets.detail.noNotesTitle')}
          message={t('tickets.detail.noNotesMessage')}
        />
      }
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.medium } });
