import { useQuery } from '@tanstack/react-query';
import { useCallback, useId, useState } from 'react';
import { findDraft, saveDraft } from '@/database/draftQueries';
import type { DraftKey, FormDrafts, FormName } from '@/types/drafts';
import { useAccount } from './useAccount';

export interface FormDraft<Draft> {
  /** The draft as it was on mount: null if there was none, undefined while it is being read. */
  initialDraft: Draft | null | undefined;
  /** Call it on every change, with null once the form is empty. Writes are applied in call order. */
  storeDraft(draft: Draft | null): void;
  /** True while the stored draft is not the form's content, for example because the disk is full. */
  hasStorageFailed: boolean;
}

/** Keeps a form's input in SQLite, so that it survives an app kill. */
export function useFormDraft<Name extends FormName>({
  recordId,
  formName,
  editedSequenceNumber,
}: DraftKey<Name>): FormDraft<FormDrafts[Name]> {
  const { database } = useAccount();
  const mountId = useId();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const initialQuery = useQuery({
    queryKey: ['initialDraft', mountId, recordId, formName, editedSequenceNumber],
    queryFn: () => database.read((sql) => findDraft(sql, { recordId, formName, editedSequenceNumber })),
    staleTime: Infinity,
    gcTime: 0,
  });

  const storeDraft = useCallback(
    (draft: FormDrafts[Name] | null) => {
      database
        .write('drafts', (sql) => saveDraft(sql, { recordId, formName, editedSequenceNumber }, draft))
        .then(
          () => setHasWriteFailed(false),
          () => setHasWriteFailed(true),
        );
    },
    [database, recordId, formName, editedSequenceNumber],
  );

  return {
    initialDraft: initialQuery.data,
    storeDraft,
    hasStorageFailed: hasWriteFailed || initialQuery.isError,
  };
}
