import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDeliveryRefresh } from '@/hooks/texts/useDeliveryRefresh';
import { useTextHistory } from '@/hooks/texts/useTextHistory';
import { useIsOffline } from '@/hooks/useAccount';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { RecordView } from '@/services/queue/recordViews';
import type { StoredAccount } from '@/types/subscribers';
import { formatPhone } from '@/utils/subscribers/formatPhone';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';
import { TextComposer, type TextComposerHandle } from './TextComposer';
import { TextList } from './TextList';
import { TextRefusalNotice } from './TextRefusalNotice';
import { ComposerSkeleton } from './TextSkeletons';

interface TextConversationProps {
  view: RecordView<StoredAccount>;
  taskId: string | undefined;
  onRefresh: () => Promise<unknown>;
  onBack: () => void;
}

export function TextConversation({ view, taskId, onRefresh, onBack }: TextConversationProps): ReactElement {
  const { t } = useTranslation();
  const { record: subscriber, blockingChange } = view;
  const isOffline = useIsOffline();
  const history = useTextHistory(subscriber);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const composerRef = useRef<TextComposerHandle>(null);
  const [composerKey, setComposerKey] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  useDeliveryRefresh(subscriber.texts, onRefresh);

  const isRefused = findTextRefusal(subscriber) !== undefined;
  const canWrite = !isRefused && !blockingChange;
  const scrollToLatest = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const handleResize = history.hasRequestedEarlierTexts ? undefined : scrollToLatest;

  function startNextText(): void {
    setComposerKey((key) => key + 1);
    scrollToLatest();
  }

  const composer = canWrite && (
    <DraftLoader key={composerKey} recordId={subscriber.id} formName="text" fallback={<ComposerSkeleton />}>
      {(formDraft) => (
        <TextComposer
          ref={composerRef}
          recipient={subscriber}
          taskId={taskId}
          formDraft={formDraft}
          onEnqueued={startNextText}
        />
      )}
    </DraftLoader>
  );

  return (
    <StackScreen
      title={t('texts.title', { name: subscriber.name })}
      subtitle={formatPhone(subscriber.phone)}
      onBack={onBack}
      footer={isRefused ? <TextRefusalNotice subscriber={subscriber} /> : composer}
    >
      <ScreenScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        {...refreshProps}
        onContentSizeChange={handleResize}
        onLayout={handleResize}
      >
        {history.hasLoadingFailed && (
          <Banner tone="danger" icon={CloudOff} message={t('texts.history.earlierFailed')} />
        )}
        {history.hasEarlierTexts && (
          <Button
            variant="secondary"
            size="compact"
            label={t('texts.action.showEarlier')}
            loading={history.isLoadingEarlierTexts}
            onPress={history.loadEarlierTexts}
          />
        )}
        {history.texts.length > 0 && (
          <TextList
            texts={history.texts}
            onWriteAgain={canWrite ? (body) => composerRef.current?.insertText(body) : undefined}
          />
        )}
        {history.texts.length === 0 && !blockingChange && (
          <EmptyState
            icon={MessageSquare}
            title={t('texts.history.emptyTitle')}
            message={t('texts.history.emptyMessage')}
          />
        )}
        {blockingChange && <BlockingChangeBanner change={blockingChange} />}
        {isOffline && <Banner tone="warning" icon={CloudOff} message={t('texts.history.offline')} />}
      </ScreenScrollView>
    </StackScreen>
  );
}
