import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StorageFailureBanner } from '@/components/forms/StorageFailureBanner';
import { runQueueAction } from '@/components/queue/runQueueAction';
import { LeaveHandler } from '@/components/taskDetail/LeaveHandler';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useNewTicketForm } from '@/hooks/tickets/useNewTicketForm';
import type { NewTicketSource } from '@/hooks/tickets/useNewTicketSource';
import type { FormDraft } from '@/hooks/useFormDraft';
import type { NewTicketDraft } from '@/types/tickets';
import { listPriorityOptions } from '@/utils/tickets/listTicketFields';
import { hasTypedInput } from '@/utils/tickets/ticketRules';
import { ResumedDraftBanner } from './ResumedDraftBanner';
import { SubscriberField } from './SubscriberField';

interface NewTicketFormProps {
  source: NewTicketSource;
  formDraft: FormDraft<NewTicketDraft>;
  onQueued: () => void;
}

export function NewTicketForm({ source, formDraft, onQueued }: NewTicketFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, enqueueTicket } = useNewTicketForm(source, formDraft);
  const { values, errors, changeValues } = form;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [isQueued, setIsQueued] = useState(false);

  // The screen leaves only after `LeaveHandler` has rendered with nothing left to lose.
  const handleQueued = useEffectEvent(onQueued);
  useEffect(() => {
    if (isQueued) handleQueued();
  }, [isQueued]);

  async function saveTicket(validValues: NewTicketDraft): Promise<boolean> {
    const isSaved = await runQueueAction(() => enqueueTicket(validValues));
    setIsQueued(isSaved);
    return isSaved;
  }

  function submitForm(): void {
    void form.submitValues(saveTicket, ({ subscriber, subject }) => {
      if (subscriber || subject) scrollView.current?.scrollTo({ y: 0 });
      else scrollView.current?.scrollToEnd();
    });
  }

  return (
    <StackScreen
      hasScrollingTitle
      title={t(source.editedChange ? 'tickets.new.editTitle' : 'tickets.new.title')}
      backVariant="close"
      onBack={() => navigation.goBack()}
      footer={
        <Button
          icon={Check}
          label={t(source.editedChange ? 'tickets.new.resend' : 'tickets.new.submit')}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView ref={scrollView}>
        {formDraft.hasStorageFailed && <StorageFailureBanner />}
        {formDraft.initialDraft && !source.editedChange && (
          <ResumedDraftBanner onStartOver={() => changeValues(source.defaultValues)} />
        )}
        <SubscriberField
          subscriber={values.subscriber}
          error={errors.subscriber?.message}
          onChange={(subscriber) => changeValues({ subscriber })}
        />
        <TextField
          label={t('tickets.field.subject')}
          placeholder={t('tickets.new.subjectPlaceholder')}
          required
          enterKeyHint="done"
          value={values.subject}
          error={errors.subject?.message}
          onChangeText={(subject) => changeValues({ subject })}
        />
        <Field label={t('tickets.field.priority')}>
          <SegmentedControl
            label={t('tickets.field.priority')}
            options={listPriorityOptions()}
            value={values.priority}
            onChange={(priority) => changeValues({ priority })}
          />
        </Field>
        <TextField
          label={t('tickets.new.note')}
          placeholder={t('tickets.new.notePlaceholder')}
          multiline
          value={values.note}
          error={errors.note?.message}
          onChangeText={(note) => changeValues({ note })}
        />
        <Text variant="metadata" color="textMuted">
          {t('tickets.new.attachmentHint')}
        </Text>
      </ScreenScrollView>
      <LeaveHandler hasUnstoredInput={formDraft.hasStorageFailed && hasTypedInput(values) && !isQueued} />
    </StackScreen>
  );
}
