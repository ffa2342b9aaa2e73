import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordUnavailable } from '@/components/subscribers/RecordUnavailable';
import { TextConversation } from '@/components/texts/TextConversation';
import { ComposerSkeleton, HistorySkeleton } from '@/components/texts/TextSkeletons';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSubscriberAccount } from '@/hooks/subscribers/useSubscriberAccount';
import type { RootScreenProps } from '@/types/navigation';

export function TextSubscriberScreen({ route, navigation }: RootScreenProps<'TextSubscriber'>): ReactElement {
  const { t } = useTranslation();
  const { subscriberId, taskId } = route.params;
  const { view, error, refetch } = useSubscriberAccount(subscriberId);

  if (view) {
    return (
      <TextConversation
        key={subscriberId}
        view={view}
        taskId={taskId}
        onRefresh={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <StackScreen
      title={t('texts.action.textSubscriber')}
      onBack={navigation.goBack}
      footer={!error && <ComposerSkeleton />}
    >
      <ScreenScrollView>
        {error ? (
          <RecordUnavailable subject="subscribers" error={error} onRetry={() => void refetch()} />
        ) : (
          <HistorySkeleton />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
