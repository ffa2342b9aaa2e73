import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { SplitRow } from '@/components/ui/SplitRow';
import { useChangeSummaries } from '@/hooks/queue/useChangeSummaries';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { RedoButton } from './RedoButton';
import { ShowAllButton } from './ShowAllButton';

const COLLAPSED_ROW_COUNT = 2;

/** Home's list of unconfirmed changes. A row opens the record, where the change can also be dismissed. */
export function UnconfirmedChangesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [isExpanded, setIsExpanded] = useState(false);
  const summaries = useChangeSummaries().data?.filter(({ status }) => status === 'unconfirmed') ?? [];
  if (summaries.length === 0) return null;

  return (
    <Banner
      testID="unconfirmed-changes"
      tone="warning"
      icon={CloudOff}
      title={t('queue.unconfirmed.title', { count: summaries.length })}
      message={t('queue.unconfirmed.redoIsSafe')}
    >
      {(isExpanded ? summaries : summaries.slice(0, COLLAPSED_ROW_COUNT)).map((summary) => (
        <View key={summary.change.id} style={styles.row}>
          <SplitRow trailing={<RedoButton summary={summary} />}>
            <ListRow
              title={summary.recordName}
              subtitle={summary.title}
              chevron
              onPress={() => openRecord(summary.change)}
              style={styles.record}
            />
          </SplitRow>
        </View>
      ))}
      {summaries.length > COLLAPSED_ROW_COUNT && (
        <ShowAllButton isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  record: { paddingVertical: 0 },
});
