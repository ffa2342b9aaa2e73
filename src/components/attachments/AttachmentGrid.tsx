import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useAccount, useIsOffline } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { AttachmentParent } from '@/types/attachments';
import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentTile } from './AttachmentTile';
import { EmptyGrid } from './EmptyGrid';
import { FailedUploadCard } from './FailedUploadCard';

/** At the default text size. A narrower cell would cut off its status. */
const MIN_CELL_WIDTH = 108;
const CELL_PADDING = SPACING.small / 2;

interface AttachmentGridProps {
  parent: AttachmentParent;
  /** Scrolls with the grid. */
  header?: ReactNode;
}

/** Fills its parent, and has its own page margins. */
export function AttachmentGrid({ parent, header }: AttachmentGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { bottomPadding } = use(ScreenLayoutContext);
  const { refreshRecords } = useAccount();
  const isOffline = useIsOffline();
  const { attachments, status, refetch } = useAttachments(parent);
  const refreshProps = usePullToRefresh(() => Promise.all([refreshRecords(), refetch()]));
  const [previewId, setPreviewId] = useState<string>();

  const cellSpace = width - 2 * (SPACING.page - CELL_PADDING);
  const columnCount = Math.max(2, Math.floor(cellSpace / (MIN_CELL_WIDTH * Math.max(1, fontScale))));
  const previewed = attachments.find(({ id }) => id === previewId);
  const failedUploads = attachments.filter(({ state, isQueued }) => state === 'failed' && !isQueued);
  const isWaitingForConnection = isOffline && attachments.some(({ state }) => state === 'pending');
  const hasNotice = Boolean(header) || isWaitingForConnection || failedUploads.length > 0;

  return (
    <>
      <FlashList
        data={attachments}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            {/* The key stops a recycled cell from showing the thumbnail of another attachment. */}
            <AttachmentTile key={item.id} attachment={item} onPress={() => setPreviewId(item.id)} />
          </View>
        )}
        // A new attachment goes first, where it must not appear above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={hasNotice && styles.notices}>
            {header}
            {isWaitingForConnection && (
              <Banner tone="warning" icon={CloudOff} message={t('attachments.offline.notice')} />
            )}
            {failedUploads.map((upload) => (
              <FailedUploadCard key={upload.id} upload={upload} onOpen={() => setPreviewId(upload.id)} />
            ))}
          </View>
        }
        ListEmptyComponent={
          <EmptyGrid
            status={status}
            columnCount={columnCount}
            cellWidth={cellSpace / columnCount}
            onRetry={() => void refetch()}
          />
        }
        refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.page - CELL_PADDING,
          paddingBottom: bottomPadding,
        }}
      />
      {previewed && <AttachmentPreview attachment={previewed} onClose={() => setPreviewId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.small },
  notices: { gap: SPACING.medium, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.medium },
});
