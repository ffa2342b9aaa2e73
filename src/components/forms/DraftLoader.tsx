import type { ReactNode } from 'react';
import { useFormDraft, type FormDraft } from '@/hooks/useFormDraft';
import type { DraftKey, FormDrafts, FormName } from '@/types/drafts';

interface DraftLoaderProps<Name extends FormName> extends DraftKey<Name> {
  fallback?: ReactNode;
  children: (formDraft: FormDraft<FormDrafts[Name]>) => ReactNode;
}

/** Renders a form once its draft has been read, so that the draft can be its initial values. */
export function DraftLoader<Name extends FormName>({
  fallback,
  children,
  ...draftKey
}: DraftLoaderProps<Name>): ReactNode {
  const formDraft = useFormDraft(draftKey);
  const isLoading = formDraft.initialDraft === undefined && !formDraft.hasStorageFailed;
  return isLoading ? fallback : children(formDraft);
}
