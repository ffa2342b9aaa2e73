import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Pill } from '@/components/ui/Pill';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStylesHook } from '@/hooks/useTheme';
import type { NetworkEvent } from '@/types/events';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatEventKind, formatEventStatus, getEventIcon, getEventTone } from './eventAppearance';

interface EventRowProps {
  event: NetworkEvent;
  timeZone: string;
  onPress: () => void;
}

export function EventRow({ event, timeZone, onPress }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { affectedCount, cleared, summary } = event;
  const tone = getEventTone(event);
  const kind = formatEventKind(event);
  const status = formatEventStatus(event);
  const details = joinDetails(event.groupName, formatTime(event.occurredAt, timeZone));
  const subscribers = t('events.subscriberCount', { count: affectedCount });

  return (
    <PressableSurface
      aria-label={t('events.rowLabel', { kind, status, details, subscribers })}
      accessibilityHint={summary ?? undefined}
      onPress={() => onPress()}
    >
      <Card style={[styles.card, cleared && styles.clearedCard]}>
        {!isLargeText && <IconBadge icon={getEventIcon(event)} tone={tone} />}
        <View style={styles.content}>
          <View style={[styles.line, styles.wrappingLine]}>
            <Text
              variant="rowTitle"
              color={cleared ? 'textMuted' : 'text'}
              numberOfLines={2}
              style={styles.text}
            >
              {kind}
            </Text>
            <Pill label={status} tone={tone} />
          </View>
          {summary ? (
            <Text variant="metadata" color={cleared ? 'textMuted' : 'textSecondary'} numberOfLines={2}>
              {summary}
            </Text>
          ) : null}
          <View style={styles.line}>
            <Text variant="metadata" color="textMuted" style={styles.text}>
              {details}
            </Text>
            <View style={styles.count}>
              <Icon icon={Users} size={14} color="textMuted" />
              <Text variant="metadata" color="textMuted">
                {t('events.affectedCount', { affectedCount })}
              </Text>
            </View>
          </View>
        </View>
      </Card>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, paddingVertical: 13 },
  clearedCard: { backgroundColor: colors.background },
  content: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  wrappingLine: { flexWrap: 'wrap', rowGap: 3 },
  text: { flexShrink: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
