import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useUnsentChanges } from '@/hooks/queue/useUnsentChanges';
import { useProfile } from '@/hooks/useAccount';
import { useTenantClock } from '@/hooks/useTenantClock';
import { isChangeOfKind } from '@/services/queue/processDefinitions';
import type { TextMessage } from '@/types/texts';
import { TextBubble } from './TextBubble';

interface TextListProps {
  /** Oldest first. */
  texts: TextMessage[];
  /** Offered on the latest text if it failed. */
  onWriteAgain?: (body: string) => void;
}

export function TextList({ texts, onWriteAgain }: TextListProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { formatDateTime } = useTenantClock();
  const waitingIds = (useUnsentChanges() ?? []).flatMap((change) =>
    isChangeOfKind(change, 'text') ? change.payload.id : [],
  );
  return (
    <View style={styles.list}>
      {texts.map((text) => (
        <TextBubble
          key={text.id}
          text={text}
          senderName={text.senderId === user.id ? t('texts.history.you') : text.senderName}
          time={formatDateTime(text.createdAt)}
          isWaiting={waitingIds.includes(text.id)}
        >
          {onWriteAgain && text.status === 'failed' && text === texts.at(-1) && (
            <Button
              variant="secondary"
              size="compact"
              icon={RotateCw}
              label={t('texts.action.writeAgain')}
              onPress={() => onWriteAgain(text.body)}
            />
          )}
        </TextBubble>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.page },
});
