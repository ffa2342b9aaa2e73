import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ChangeSummary } from '@/hooks/queue/changeSummaries';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { useTenantClock } from '@/hooks/useTenantClock';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_ATTEMPTS } from '@/services/queue/queueRules';
import { joinDetails } from '@/utils/joinDetails';
import { FailureActions } from './FailureActions';
import { formatFailureMessage, isServiceText } from './failureOptions';
import { getKindPresentation } from './processKinds';

interface FailedProcessCardProps {
  summary: ChangeSummary;
  /** In the queue the card names its record and opens it. On the record it is an alert. */
  placement: 'queue' | 'record';
}

export function FailedProcessCard({ summary, placement }: FailedProcessCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useTenantClock();
  const openRecord = useOpenRecord();
  const { change, title, recordName } = summary;
  const isInQueue = placement === 'queue';
  const alertTitle = isServiceText(change) ? t('texts.notSent.title') : t('queue.failed.title', { title });

  return (
    <Card
      testID={`failed-process-${placement}`}
      role={isInQueue ? undefined : 'alert'}
      style={[styles.card, !isInQueue && styles.alert]}
    >
      <ListRow
        leading={<IconBadge icon={getKindPresentation(change).icon} tone="danger" />}
        title={isInQueue ? title : alertTitle}
        subtitle={joinDetails(
          isInQueue && recordName,
          formatDateTime(change.createdAt),
          t('queue.attempt', { attemptCount: change.attempts, maxAttemptCount: MAX_ATTEMPTS }),
        )}
        onPress={isInQueue ? () => openRecord(change) : undefined}
        style={styles.heading}
      />
      <Text color="textSecondary">{formatFailureMessage(summary)}</Text>
      <FailureActions summary={summary} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 10 },
  alert: { borderColor: colors.danger },
  heading: { paddingVertical: 0 },
}));
