import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDeliveryRefresh } from '@/hooks/texts/useDeliveryRefresh';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RecordView } from '@/services/queue/recordViews';
import type { StoredAccount } from '@/types/subscribers';
import { formatPhone } from '@/utils/subscribers/formatPhone';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';
import { TextComposer, type TextComposerHandle } from './TextComposer';
import { TextList, type TextListHandle } from './TextList';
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
  const isLargeText = useIsLargeText();
  const { record: subscriber, blockingChange } = view;
  const listRef = useRef<TextListHandle>(null);
  const composerRef = useRef<TextComposerHandle>(null);
  const [composerKey, setComposerKey] = useState(0);
  useDeliveryRefresh(subscriber.texts, onRefresh);

  const isRefused = findTextRefusal(subscriber) !== undefined;
  const canWrite = !isRefused && !blockingChange;

  function startNextText(): void {
    setComposerKey((key) => key + 1);
    listRef.current?.scrollToEnd({ animated: false });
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
      title={isLargeText ? subscriber.name : t('texts.title', { name: subscriber.name })}
      subtitle={formatPhone(subscriber.phone)}
      onBack={onBack}
      footer={isRefused ? <TextRefusalNotice subscriber={subscriber} /> : composer}
    >
      <TextList
        ref={listRef}
        view={view}
        onRefresh={onRefresh}
        onWriteAgain={canWrite ? (body) => composerRef.current?.insertText(body) : undefined}
      />
    </StackScreen>
  );
}
