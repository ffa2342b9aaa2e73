import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import type { EventFeed } from '@/hooks/events/useEventFeed';

/** Says that the listed events may be out of date, or renders nothing. */
export function StaleFeedNotice({ feed }: { feed: EventFeed }): ReactElement | null {
  const { t } = useTranslation();
  // With no events, the empty state says the same.
  if (feed.events.length === 0 || feed.state === 'ready' || feed.state === 'loading') return null;
  return (
    <View style={styles.notice}>
      {feed.state === 'offline' ? (
        <Banner tone="warning" icon={CloudOff} message={t('events.stale.offline')} />
      ) : (
        <Banner tone="warning" icon={RotateCw} message={t('events.stale.failed')} onPress={feed.refresh} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.medium } });
