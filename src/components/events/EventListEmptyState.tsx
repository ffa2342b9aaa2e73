import Activity from 'lucide-react-native/icons/activity';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { EventFeed } from '@/hooks/events/useEventFeed';

const SKELETON_ROW_COUNT = 5;

interface EventListEmptyStateProps {
  feed: EventFeed;
  /** Undefined if no filter is set. */
  onClearFilter: (() => void) | undefined;
}

export function EventListEmptyState({ feed, onClearFilter }: EventListEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  if (feed.state === 'loading') return <EventListSkeleton />;
  if (feed.state === 'failed') return <ErrorState onRetry={feed.refresh} />;
  if (feed.state === 'offline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('events.empty.offlineTitle')}
        message={t('events.empty.offlineMessage')}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: feed.refresh }}
      />
    );
  }
  return (
    <EmptyState
      icon={Activity}
      tone="success"
      title={t('events.empty.title')}
      message={t(onClearFilter ? 'events.empty.filtered' : 'events.empty.unfiltered')}
      action={onClearFilter && { label: t('events.empty.showAll'), onPress: onClearFilter }}
    />
  );
}

function EventListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.heading}>
        <Skeleton width={56} height={12} />
      </View>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={SIZES.badge} height={SIZES.badge} radius={RADII.round} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="75%" height={11} />
          </View>
          <Skeleton width={56} height={24} radius={RADII.round} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.small },
  heading: { padding: SPACING.tiny },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  lines: { flex: 1, gap: SPACING.small },
});
