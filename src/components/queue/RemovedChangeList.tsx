import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useChangeSummaries } from '@/hooks/queue/useChangeSummaries';
import { listDependents } from '@/services/queue/queueRules';
import { getKindPresentation } from './processKinds';

function ChangeList({ summaries }: { summaries: ChangeSummary[] }): ReactElement {
  return (
    <ListCard>
      {summaries.map(({ change, title, recordName }) => (
        <ListRow
          key={change.sequenceNumber}
          leading={<IconBadge icon={getKindPresentation(change).icon} />}
          title={title}
          subtitle={recordName}
        />
      ))}
    </ListCard>
  );
}

/** Lists what a Discard or a Dismiss removes: the change, and the processes that depend on it. */
export function RemovedChangeList({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t } = useTranslation();
  const { data: summaries = [] } = useChangeSummaries();
  const dependentChanges = listDependents(
    summaries.map(({ change }) => change),
    summary.change,
  );
  const dependents = summaries.filter(({ change }) => dependentChanges.includes(change));

  return (
    <>
      <ChangeList summaries={[summary]} />
      {dependents.length > 0 && (
        <>
          <SectionHeader title={t('queue.discard.dependents')} />
          <ChangeList summaries={dependents} />
        </>
      )}
    </>
  );
}
