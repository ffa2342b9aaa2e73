import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { use, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenLayoutContext } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useTextHistory, type TextHistory } from '@/hooks/texts/useTextHistory';
import { useIsOffline } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTenantClock } from '@/hooks/useTenantClock';
import { useTheme } from '@/hooks/useTheme';
import type { RecordView } from '@/services/queue/recordViews';
import type { StoredAccount } from '@/types/subscribers';
import type { TextMessage } from '@/types/texts';
import { TextBubble } from './TextBubble';

/** Opens on the latest text, and follows new content unless the user has scrolled up. */
const FOLLOW_LATEST_TEXT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** Raises the texts with the keyboard, as the composer below them rises. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} />;
}

export type TextListHandle = FlashListRef<TextMessage>;

interface TextListProps {
  ref: Ref<TextListHandle>;
  view: RecordView<StoredAccount>;
  onRefresh: () => Promise<unknown>;
  /** Offered on the latest text if it failed. */
  onWriteAgain: ((body: string) => void) | undefined;
}

/** The subscriber's whole history, oldest first. It fills the body of a screen. */
export function TextList({ ref, view, onRefresh, onWriteAgain }: TextListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottomPadding } = use(ScreenLayoutContext);
  const { record: subscriber, blockingChange } = view;
  const clock = useTenantClock();
  const isOffline = useIsOffline();
  const history = useTextHistory(subscriber);
  const refreshProps = usePullToRefresh(onRefresh);

  function renderText({ item: text }: { item: TextMessage }): ReactElement {
    const canWriteAgain = onWriteAgain && text.status === 'failed' && text === history.texts.at(-1);
    return (
      <View style={styles.item}>
        {/* The key stops a recycled row from announcing the status of another text as a change. */}
        <TextBubble key={text.id} text={text} clock={clock}>
          {canWriteAgain && (
            <Button
              variant="secondary"
              size="compact"
              icon={RotateCw}
              label={t('texts.action.writeAgain')}
              onPress={() => onWriteAgain(text.body)}
            />
          )}
        </TextBubble>
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      testID="text-list"
      // No row takes focus, so a hardware keyboard could not scroll the list.
      tabIndex={0}
      data={history.texts}
      keyExtractor={({ id }) => id}
      renderItem={renderText}
      renderScrollComponent={renderScrollView}
      maintainVisibleContentPosition={FOLLOW_LATEST_TEXT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<EarlierTextsButton history={history} />}
      ListEmptyComponent={
        blockingChange ? null : (
          <EmptyState
            icon={MessageSquare}
            title={t('texts.history.emptyTitle')}
            message={t('texts.history.emptyMessage')}
          />
        )
      }
      ListFooterComponent={
        blockingChange || isOffline ? (
          <View style={[styles.notices, styles.item]}>
            {blockingChange && <BlockingChangeBanner change={blockingChange} />}
            {isOffline && <Banner tone="warning" icon={CloudOff} message={t('texts.history.offline')} />}
          </View>
        ) : null
      }
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textMuted} />}
      contentContainerStyle={{ paddingHorizontal: SPACING.page, paddingBottom: bottomPadding - SPACING.page }}
    />
  );
}

function EarlierTextsButton({ history }: { history: TextHistory }): ReactElement | null {
  const { t } = useTranslation();
  if (!history.hasEarlierTexts) return null;
  return (
    <View style={[styles.notices, styles.item]}>
      {history.hasLoadingFailed && (
        <Banner tone="danger" icon={CloudOff} message={t('texts.history.earlierFailed')} />
      )}
      <Button
        variant="secondary"
        size="compact"
        label={t('texts.action.showEarlier')}
        loading={history.isLoadingEarlierTexts}
        onPress={history.loadEarlierTexts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.page },
  notices: { gap: SPACING.medium },
});
