import { useTranslation } from 'react-i18next';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import { useServices } from '@/hooks/useServices';
import type { EnqueueResult } from '@/services/queue/ProcessQueue';
import type { NewTicketDraft } from '@/types/tickets';
import { buildFormErrors, findLengthError } from '@/utils/forms/formErrors';
import { hasTypedInput } from '@/utils/tickets/ticketRules';
import type { NewTicketSource } from './useNewTicketSource';

interface NewTicketForm {
  form: DraftForm<NewTicketDraft>;
  /** Queues the ticket, or replaces the edited creation. */
  enqueueTicket(validValues: NewTicketDraft): Promise<EnqueueResult | void>;
}

export function useNewTicketForm(
  { ticketId, defaultValues, editedChange }: NewTicketSource,
  formDraft: FormDraft<NewTicketDraft>,
): NewTicketForm {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const { user, tenant } = useProfile();
  const { generateId } = useServices();

  const form = useDraftForm<NewTicketDraft>({
    initialValues: formDraft.initialDraft ?? defaultValues,
    validateValues: ({ subscriber, subject, note }) =>
      buildFormErrors<NewTicketDraft>({
        subscriber: subscriber ? undefined : t('tickets.new.subscriberMissing'),
        subject:
          subject.trim() === ''
            ? t('tickets.new.subjectMissing')
            : findLengthError(subject, tenant.limits.subjectLength),
        note: findLengthError(note, tenant.limits.noteLength),
      }),
    storeValues: (values) => formDraft.storeDraft(hasTypedInput(values) ? values : null),
  });

  function enqueueTicket({
    subscriber,
    subject,
    priority,
    note,
  }: NewTicketDraft): Promise<EnqueueResult | void> {
    if (!subscriber) throw new Error(`Ticket ${ticketId} passed validation with subscriber null.`);
    const body = note.trim();
    const payload = {
      id: ticketId,
      subscriber,
      creator: user,
      subject: subject.trim(),
      priority,
      note: body === '' ? undefined : { id: generateId(), body },
    };
    return editedChange
      ? queue.resendProcess(editedChange, payload)
      : queue.enqueueProcess({ kind: 'ticket_create', recordId: ticketId, payload, formName: 'newTicket' });
  }

  return { form, enqueueTicket };
}
