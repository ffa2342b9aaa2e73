import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListCard } from '@/components/ui/ListCard';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TenantClock } from '@/hooks/useTenantClock';
import type { NetworkEvent } from '@/types/events';
import { formatDuration } from '@/utils/events/formatDuration';
import { formatEventKind, formatEventStatus, getEventIcon, getEventTone } from './eventAppearance';

interface EventSheetProps {
  visible: boolean;
  event: NetworkEvent;
  clock: TenantClock;
  onClose: () => void;
}

export function EventSheet({ visible, event, clock, onClose }: EventSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = getEventTone(event);
  const statusPill = <Pill label={formatEventStatus(event)} tone={tone} />;
  const { occurredAt, clearedAt } = event;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={formatEventKind(event)}
      message={event.summary ?? undefined}
      badge={
        <View style={styles.badges}>
          <IconBadge icon={getEventIcon(event)} tone={tone} size={SIZES.largeBadge} />
          {statusPill}
        </View>
      }
      footer={<Button variant="secondary" label={t('events.details.done')} onPress={onClose} />}
    >
      {/* At large text the sheet omits its badge. */}
      {isLargeText && <View style={styles.badges}>{statusPill}</View>}
      <ListCard>
        <KeyValueRow label={t('events.details.group')} value={event.groupName} />
        <KeyValueRow
          label={t('events.details.affected')}
          value={t('events.subscriberCount', { count: event.affectedCount })}
        />
        <KeyValueRow label={t('events.details.started')} value={clock.formatDateTime(occurredAt)} />
        {clearedAt && (
          <KeyValueRow label={t('events.details.cleared')} value={clock.formatDateTime(clearedAt)} />
        )}
        <KeyValueRow
          label={t(clearedAt ? 'events.details.lasted' : 'events.details.activeFor')}
          value={formatDuration(occurredAt, clearedAt ?? clock.now)}
        />
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
});
