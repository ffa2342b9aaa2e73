import { useTranslation } from 'react-i18next';
import { useProfile } from '@/hooks/useAccount';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import type { FormDraft } from '@/hooks/useFormDraft';
import type { NoteDraft } from '@/types/drafts';
import { buildFormErrors } from '@/utils/forms/formErrors';
import { measureText } from '@/utils/texts/measureText';

export interface TextForm extends DraftForm<NoteDraft> {
  changeBody(body: string): void;
}

/** Keeps input past the limit, since cutting a pasted text would lose its end, and shows the error at once. */
export function useTextForm({ initialDraft, storeDraft }: FormDraft<NoteDraft>): TextForm {
  const { t } = useTranslation();
  const limit = useProfile().tenant.limits.textLength;

  function findBodyError(body: string): string | undefined {
    const { characterCount } = measureText(body);
    if (characterCount === 0) return t('texts.form.blank');
    return characterCount > limit ? t('texts.form.tooLong', { count: characterCount - limit }) : undefined;
  }

  const form = useDraftForm<NoteDraft>({
    initialValues: initialDraft ?? { body: '' },
    validateValues: ({ body }) => buildFormErrors<NoteDraft>({ body: findBodyError(body) }),
    storeValues: (draft) => storeDraft(draft.body === '' ? null : draft),
  });

  function changeBody(body: string): void {
    form.changeValues({ body });
    if (form.errors.body || measureText(body).characterCount > limit) void form.trigger();
  }

  return { ...form, changeBody };
}
