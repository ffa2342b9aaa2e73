import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { NewTicketForm } from '@/components/tickets/NewTicketForm';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { useNewTicketSource } from '@/hooks/tickets/useNewTicketSource';
import type { RootScreenProps } from '@/types/navigation';

export function NewTicketScreen({ route, navigation }: RootScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const { data: source, isError, refetch } = useNewTicketSource(route.params);

  const placeholder = (
    <StackScreen title={t('tickets.new.title')} backVariant="close" onBack={() => navigation.goBack()}>
      <ScreenScrollView>
        {isError ? <ErrorState onRetry={() => void refetch()} /> : <SkeletonRows rowCount={1} />}
      </ScreenScrollView>
    </StackScreen>
  );
  if (!source) return placeholder;

  const { ticketId, editedChange } = source;
  return (
    <DraftLoader
      key={ticketId}
      recordId={ticketId}
      formName="newTicket"
      editedSequenceNumber={editedChange?.sequenceNumber}
      fallback={placeholder}
    >
      {(formDraft) => (
        <NewTicketForm
          source={source}
          formDraft={formDraft}
          onQueued={() =>
            editedChange ? navigation.goBack() : navigation.replace('TicketDetail', { ticketId })
          }
        />
      )}
    </DraftLoader>
  );
}
