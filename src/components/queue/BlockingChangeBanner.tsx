import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useChangeSummaries } from '@/hooks/queue/useChangeSummaries';
import type { UnsentChange } from '@/types/queue';
import { ChangeInput } from './ChangeInput';
import { DismissButton } from './DismissButton';
import { FailedProcessCard } from './FailedProcessCard';
import { getKindPresentation } from './processKinds';
import { RedoButton } from './RedoButton';

/** Says on a record why it takes no new write, and offers the actions that unblock it. */
export function BlockingChangeBanner({ change }: { change: UnsentChange }): ReactElement | null {
  const { t } = useTranslation();
  const summary = useChangeSummaries().data?.find((candidate) => candidate.change.id === change.id);

  switch (summary?.status) {
    case 'failed':
      return <FailedProcessCard key={change.id} summary={summary} placement="record" />;
    case 'unconfirmed':
      return (
        <Banner
          key={change.id}
          testID="unconfirmed-change"
          tone="warning"
          icon={CloudOff}
          title={t('queue.unconfirmed.title', { count: 1 })}
          message={t('queue.unconfirmed.message', { title: summary.title })}
        >
          <ChangeInput inputLines={summary.inputLines} />
          <ButtonRow>
            <DismissButton summary={summary} />
            <RedoButton summary={summary} />
          </ButtonRow>
        </Banner>
      );
    case 'unsupported':
      return (
        <Banner
          tone="info"
          icon={getKindPresentation(change).icon}
          title={t('queue.unsupported.title')}
          message={t('queue.unsupported.message')}
        />
      );
    default:
      return null;
  }
}
