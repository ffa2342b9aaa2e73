import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useProfile } from '@/hooks/useAccount';
import type { TenantClock } from '@/hooks/useTenantClock';
import { createStylesHook } from '@/hooks/useTheme';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { TextMessage } from '@/types/texts';
import { joinDetails } from '@/utils/joinDetails';

const STATUS_STYLES: Record<TextMessage['status'] | 'waiting', { tone: Tone; icon: LucideIcon }> = {
  waiting: { tone: 'warning', icon: CloudUpload },
  queued: { tone: 'info', icon: Clock },
  sent: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
};

interface TextBubbleProps {
  text: TextMessage;
  clock: TenantClock;
  children?: ReactNode;
}

export function TextBubble({ text, clock, children }: TextBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useProfile();
  const { body, channel, failureReason } = text;
  const senderName = text.senderId === user.id ? t('texts.history.you') : text.senderName;
  const isWaiting = useUnsentChanges()?.some(
    (change) => isChangeOfKind(change, 'text') && change.payload.id === text.id,
  );
  const status = isWaiting && text.status === 'queued' ? 'waiting' : text.status;
  const statusLabel = t(`texts.status.${status}`);
  const [initialStatus] = useState(status);
  return (
    <View testID="text-message" style={styles.message}>
      <View style={[styles.bubble, status === 'failed' && styles.failedBubble]}>
        <Text selectable>{body}</Text>
      </View>
      <View style={styles.details}>
        <Text variant="metadata" color="textMuted" style={styles.caption}>
          {joinDetails(senderName, t(`texts.channel.${channel}`), clock.formatDateTime(text.createdAt))}
        </Text>
        <LiveRegion announcement={status === initialStatus ? undefined : statusLabel}>
          <Pill {...STATUS_STYLES[status]} label={statusLabel} />
        </LiveRegion>
      </View>
      {failureReason && (
        <Text variant="notice" color="danger" style={styles.caption}>
          {t(`texts.failure.${failureReason}`)}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  message: { alignItems: 'flex-end', gap: 6 },
  bubble: {
    maxWidth: '88%',
    paddingVertical: 10,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    borderBottomRightRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failedBubble: { borderColor: colors.danger },
  details: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  caption: { flexShrink: 1, textAlign: 'right' },
}));
