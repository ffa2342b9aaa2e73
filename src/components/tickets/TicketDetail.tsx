import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentActions } from '@/components/attachments/AttachmentActions';
import { AttachmentGrid } from '@/components/attachments/AttachmentGrid';
import { DraftLoader } from '@/components/forms/DraftLoader';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { BlockingChangeBanner } from '@/components/queue/BlockingChangeBanner';
import { Banner } from '@/components/ui/Banner';
import { BarFontScaleLimit } from '@/components/ui/BarFontScaleLimit';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { useTicketCommands } from '@/hooks/tickets/useTicketCommands';
import { useIsOffline } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { RecordView } from '@/services/queue/recordViews';
import type { Ticket } from '@/types/tickets';
import { joinDetails } from '@/utils/joinDetails';
import { formatCreationTime } from '@/utils/tickets/formatCreationTime';
import { TicketDetailsTab } from './TicketDetailsTab';
import { TicketNotesTab } from './TicketNotesTab';
import { TicketStatusPill } from './TicketStatusPill';
import { TicketTabs, type TicketTab } from './TicketTabs';

interface TicketDetailProps {
  view: RecordView<Ticket>;
  tab: TicketTab;
  onSelectTab: (tab: TicketTab) => void;
  onRefresh: () => Promise<unknown>;
}

export function TicketDetail({ view, tab, onSelectTab, onRefresh }: TicketDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useTenantClock();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { record: ticket, blockingChange, unsentChanges } = view;
  const { addNote } = useTicketCommands(ticket);
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const refreshProps = usePullToRefresh(onRefresh);
  // The input of a sheet that must close stays in its draft.
  if (isNoteSheetOpen && blockingChange) setIsNoteSheetOpen(false);

  const parent = { type: 'ticket', id: ticket.id } as const;
  const blockingBanner = blockingChange && <BlockingChangeBanner change={blockingChange} />;
  // The notice is there before the first change too, so that a tap does not move the controls.
  const offlineMessage = joinDetails(
    t('queue.home.offline'),
    unsentChanges.length > 0 && t('queue.home.waiting', { count: unsentChanges.length }),
  );
  const notice =
    blockingBanner ?? (isOffline && <Banner tone="warning" icon={CloudOff} message={offlineMessage} />);
  const heading = {
    title: ticket.subject,
    subtitle: joinDetails(ticket.subscriber.name, formatCreationTime(ticket.createdAt, clock)),
  };
  // At large text the header has room for only a few words of the subject, which moves into the details.
  const header = isLargeText
    ? { title: t('tickets.title') }
    : { ...heading, trailing: <TicketStatusPill status={ticket.status} /> };
  const footers = {
    details: null,
    notes: blockingChange ? null : (
      <Button icon={NotebookPen} label={t('taskDetail.notes.add')} onPress={() => setIsNoteSheetOpen(true)} />
    ),
    attachments: <AttachmentActions parent={parent} />,
  };

  return (
    <StackScreen {...header} onBack={() => navigation.goBack()} footer={footers[tab]}>
      <BarFontScaleLimit>
        <TicketTabs ticket={ticket} selectedTab={tab} onSelect={onSelectTab} />
      </BarFontScaleLimit>
      {tab === 'details' && (
        <ScreenScrollView {...refreshProps}>
          {isLargeText && <ScreenTitle {...heading} />}
          {notice}
          <TicketDetailsTab ticket={ticket} isBlocked={blockingChange !== undefined} />
        </ScreenScrollView>
      )}
      {tab === 'notes' && <TicketNotesTab notes={ticket.notes} notice={notice} onRefresh={onRefresh} />}
      {tab === 'attachments' && <AttachmentGrid parent={parent} header={blockingBanner} />}
      {isNoteSheetOpen && (
        <DraftLoader recordId={ticket.id} formName="note">
          {(formDraft) => (
            <NoteSheet formDraft={formDraft} onSubmit={addNote} onClose={() => setIsNoteSheetOpen(false)} />
          )}
        </DraftLoader>
      )}
    </StackScreen>
  );
}
