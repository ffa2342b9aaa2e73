import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StorageFailureBanner } from '@/components/forms/StorageFailureBanner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useTextForm } from '@/hooks/texts/useTextForm';
import { useProfile } from '@/hooks/useAccount';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { NoteDraft } from '@/types/drafts';
import type { TextRecipient } from '@/types/texts';
import { measureText } from '@/utils/texts/measureText';
import { insertBody, listQuickReplies } from '@/utils/texts/quickReplies';
import { DeviceSendButton } from './DeviceSendButton';
import { ServiceSendButton } from './ServiceSendButton';

/** A short screen shows fewer: the whole composer, raised by the keyboard, would cover its header. */
const MAX_VISIBLE_LINE_COUNT = 4;

export interface TextComposerHandle {
  insertText(body: string): void;
}

interface TextComposerProps {
  ref: Ref<TextComposerHandle>;
  recipient: TextRecipient;
  taskId: string | undefined;
  formDraft: FormDraft<NoteDraft>;
  /** The form takes no more input after this call: mount a new one. */
  onEnqueued: () => void;
}

export function TextComposer({
  ref,
  recipient,
  taskId,
  formDraft,
  onEnqueued,
}: TextComposerProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const visibleLineCount = isShortScreen
    ? Math.ceil((MAX_VISIBLE_LINE_COUNT - 1) / fontScale)
    : MAX_VISIBLE_LINE_COUNT;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const form = useTextForm(formDraft);
  const { messagingEnabled, limits } = profile.tenant;
  const { body } = form.values;
  const { characterCount, segmentCount } = measureText(body);
  const quickReplies = listQuickReplies(profile, recipient.name);

  const insertText = (insertedBody: string): void =>
    form.changeBody(insertBody(body, insertedBody, quickReplies));
  useImperativeHandle(ref, () => ({ insertText }));

  function finishForm(): void {
    formDraft.storeDraft(null);
    onEnqueued();
  }

  const sendButtonProps = { recipient, form, onEnqueued: finishForm };
  return (
    <>
      {formDraft.hasStorageFailed && <StorageFailureBanner />}
      {!(isShortScreen && isKeyboardVisible) && (
        <ChipRow>
          {quickReplies.map((reply) => (
            <Chip
              key={reply.label}
              role="button"
              label={reply.label}
              selected={body.trim() === reply.body}
              onPress={() => insertText(reply.body)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={t('texts.form.label')}
        labelHidden={isShortScreen}
        placeholder={t('texts.form.placeholder')}
        multiline
        numberOfLines={visibleLineCount}
        value={body}
        error={form.errors.body?.message}
        onChangeText={form.changeBody}
      />
      <View style={styles.actions}>
        <View style={styles.details}>
          <Text variant="metadata" color={characterCount > limits.textLength ? 'danger' : 'textMuted'}>
            {t('texts.form.counter', { characterCount, limit: limits.textLength, count: segmentCount })}
          </Text>
          {!messagingEnabled && (
            <Text variant="metadata" color="textMuted">
              {t('texts.form.deviceHint')}
            </Text>
          )}
        </View>
        <View style={styles.send}>
          {messagingEnabled ? (
            <ServiceSendButton {...sendButtonProps} />
          ) : (
            <DeviceSendButton {...sendButtonProps} taskId={taskId} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  details: { flex: 1, paddingLeft: SPACING.tiny },
  send: { minWidth: '40%' },
});
