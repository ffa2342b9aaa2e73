import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useOpenRecord } from '@/hooks/queue/useOpenRecord';
import { createStylesHook } from '@/hooks/useTheme';
import { joinDetails } from '@/utils/queue/joinDetails';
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

/** One row of a section's card. The list is virtualized, so each row draws its own part of the card. */
export function WaitingProcessRow({ item, time }: WaitingProcessRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const { summary, status, isFirst, isLast } = item;
  const { change, title, recordName } = summary;
  const { tone, explanationKey } = STATUSES[status];

  return (
    <View testID="waiting-process" style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        leading={<IconBadge icon={getKindPresentation(change).icon} tone={tone} />}
        title={title}
        subtitle={joinDetails(recordName, time)}
        trailing={<Pill tone={tone} label={t(`queue.state.${status}`)} />}
        onPress={status === 'unsupported' ? undefined : () => openRecord(change)}
        style={!isFirst && styles.divided}
      />
      {explanationKey && (
        <Text variant="metadata" color="textSecondary" style={styles.explanation}>
          {t(explanationKey)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.medium,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  explanation: {
    marginTop: -SPACING.small,
    marginBottom: SPACING.medium,
    marginLeft: SIZES.badge + SPACING.medium,
  },
}));
