import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSegment } from '@/components/ui/CardSegment';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING, type Tone } from '@/constants/theme';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinDetails } from '@/utils/joinDetails';
import { getKindPresentation } from './processKinds';
import type { WaitingItem, WaitingStatus } from './queueItems';

const STATUSES = {
  pending: { tone: 'warning', explanationKey: null },
  running: { tone: 'info', explanationKey: null },
  held: { tone: 'neutral', explanationKey: 'queue.held' },
  unsupported: { tone: 'info', explanationKey: 'queue.unsupported.message' },
} as const satisfies Record<WaitingStatus, { tone: Tone; explanationKey: string | null }>;

interface WaitingProcessRowProps {
  item: WaitingItem;
  time: string;
}

export function WaitingProcessRow({ item, time }: WaitingProcessRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const openRecord = useOpenRecord();
  const { summary, status, isFirst, isLast } = item;
  const { change, title, recordName } = summary;
  const { tone, explanationKey } = STATUSES[status];

  return (
    <CardSegment testID="waiting-process" isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<IconBadge icon={getKindPresentation(change).icon} tone={tone} />}
        title={title}
        subtitle={joinDetails(recordName, time)}
        trailing={<Pill tone={tone} label={t(`queue.state.${status}`)} />}
        onPress={status === 'unsupported' ? undefined : () => openRecord(change)}
      />
      {explanationKey && (
        <Text
          variant="metadata"
          color="textSecondary"
          style={[styles.explanation, !isLargeText && styles.indented]}
        >
          {t(explanationKey)}
        </Text>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  explanation: {
    marginTop: -SPACING.small,
    marginBottom: SPACING.medium,
  },
  indented: { marginLeft: SIZES.badge + SPACING.medium },
});
