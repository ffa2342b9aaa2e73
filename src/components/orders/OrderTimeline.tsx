import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, TONE_COLORS, type ColorPair } from '@/constants/theme';
import type { TenantClock } from '@/hooks/useTenantClock';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { Order } from '@/types/subscribers';
import { formatRelativeDate, formatTime, getDateInZone } from '@/utils/dates';
import { listTimelineSteps, type TimelineStep } from '@/utils/orders/listTimelineSteps';

const MARKER_SIZE = 26;

const CURRENT_ICONS: Record<Order['status'], LucideIcon> = {
  new: Inbox,
  scheduled: CalendarClock,
  in_progress: Play,
  completed: Check,
  cancelled: X,
};

function getMarkerAppearance({ status, state }: TimelineStep): ColorPair & { icon?: LucideIcon } {
  if (state === 'upcoming') return TONE_COLORS.neutral;
  if (status === 'cancelled') return { ...TONE_COLORS.danger, icon: X };
  if (state === 'past') return { ...TONE_COLORS.success, icon: Check };
  return { foreground: 'onAccent', background: 'accent', icon: CURRENT_ICONS[status] };
}

interface TimelineRowProps {
  step: TimelineStep;
  isLast: boolean;
  clock: TenantClock;
}

function TimelineRow({ step, isLast, clock: { timeZone, today } }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background, icon } = getMarkerAppearance(step);
  const status = t(`orders.status.${step.status}`);
  const time =
    step.at &&
    t('orders.timeline.time', {
      date: formatRelativeDate(getDateInZone(step.at, timeZone), today),
      time: formatTime(step.at, timeZone),
    });

  return (
    <View
      accessible
      role="listitem"
      aria-label={t(`orders.timeline.${step.state}`, { status, time: time ?? '' }).trim()}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: colors[background] }]}>
          {icon && <Icon icon={icon} size={14} color={foreground} />}
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <Text variant="rowTitle" color={step.state === 'upcoming' ? 'textMuted' : 'text'}>
          {status}
        </Text>
        {time ? (
          <Text variant="metadata" color="textMuted">
            {time}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order, clock }: { order: Order; clock: TenantClock }): ReactElement {
  const styles = useStyles();
  const steps = listTimelineSteps(order);
  return (
    <Card role="list" style={styles.card}>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} clock={clock} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, padding: SPACING.page },
  row: { flexDirection: 'row', gap: SPACING.medium },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: 2 },
  spacedText: { paddingBottom: SPACING.medium },
}));
