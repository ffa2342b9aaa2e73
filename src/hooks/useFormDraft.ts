import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useId, useRef, useState } from 'react';
import { findDraft, saveDraft } from '@/database/draftQueries';
import type { DraftKey, FormDrafts, FormName } from '@/types/drafts';
import { useAccount } from './useAccount';

export interface FormDraft<Draft> {
  /**
   * The form's initial values: null if there was no draft, undefined while it is being read. It is read again
   * if another screen changed the draft while this one was covered.
   */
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
  const [reloadCount, setReloadCount] = useState(0);
  /** The draft that this form last read or wrote. */
  const knownDraftJson = useRef<string>(undefined);

  const readDraft = useCallback(
    () => database.read((sql) => findDraft(sql, { recordId, formName, editedSequenceNumber })),
    [database, recordId, formName, editedSequenceNumber],
  );

  const initialQuery = useQuery({
    queryKey: ['initialDraft', mountId, reloadCount, recordId, formName, editedSequenceNumber],
    async queryFn() {
      const draft = await readDraft();
      knownDraftJson.current = JSON.stringify(draft);
      return draft;
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  // The stack can hold one form twice. The next keystroke in the stale one would overwrite the newer draft.
  useFocusEffect(
    useCallback(() => {
      if (knownDraftJson.current === undefined) return;
      readDraft().then(
        (draft) => {
          if (JSON.stringify(draft) !== knownDraftJson.current) setReloadCount((count) => count + 1);
        },
        // The form keeps its values, and its next write reports the storage failure.
        () => undefined,
      );
    }, [readDraft]),
  );

  const storeDraft = useCallback(
    (draft: FormDrafts[Name] | null) => {
      database
        .write('drafts', (sql) => saveDraft(sql, { recordId, formName, editedSequenceNumber }, draft))
        .then(
          () => {
            knownDraftJson.current = JSON.stringify(draft);
            setHasWriteFailed(false);
          },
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
