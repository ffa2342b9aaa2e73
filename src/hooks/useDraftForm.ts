import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

interface DraftFormOptions<Values extends FieldValues> {
  initialValues: Values;
  validateValues(values: Values): FieldErrors<Values>;
  /** Called after every change, except during a submission and after a successful one. */
  storeValues(values: Values): void;
}

/** Resolves with whether the input is now in the queue. */
type SaveValues<Values> = (values: Values) => Promise<boolean>;

export interface DraftForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'getValues' | 'trigger'
> {
  values: Values;
  errors: FieldErrors<Values>;
  isSubmitted: boolean;
  hasSaveFailed: boolean;
  changeValues(changes: Partial<Values>): void;
  submitValues(
    saveValues: SaveValues<Values>,
    onInvalid?: (errors: FieldErrors<Values>) => void,
  ): Promise<void>;
  submitWithoutValidation(saveValues: SaveValues<Values>): Promise<void>;
}

/**
 * A form that stores each change as a draft and is submitted at most once. Enqueuing deletes the draft, so
 * the form is locked from the tap on: neither a second tap nor a late keystroke can write the input again.
 */
export function useDraftForm<Values extends FieldValues>({
  initialValues,
  validateValues,
  storeValues,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: (values) => {
      const errors = validateValues(values);
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const { errors, isSubmitted } = formState;
  const values = useWatch({ control }) as Values;
  const isLocked = useRef(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function changeValues(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes)) setValue(name as Path<Values>, value);
    if (isSubmitted) void trigger();
    if (!isLocked.current) storeValues(getValues());
  }

  async function submitWithoutValidation(saveValues: SaveValues<Values>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    if (await saveValues(getValues())) return;
    isLocked.current = false;
    storeValues(getValues());
  }

  const submitValues: DraftForm<Values>['submitValues'] = (saveValues, onInvalid) => {
    const submitValidValues = (): Promise<void> =>
      submitWithoutValidation(async (validValues) => {
        const isSaved = await saveValues(validValues);
        setHasSaveFailed(!isSaved);
        return isSaved;
      });
    // `handleSubmit` renders the whole form several times, which would delay the result of a valid submission.
    const isValid = Object.keys(validateValues(getValues())).length === 0;
    return isValid ? submitValidValues() : handleSubmit(submitValidValues, onInvalid)();
  };

  return {
    values,
    errors,
    isSubmitted,
    hasSaveFailed,
    getValues,
    trigger,
    changeValues,
    submitValues,
    submitWithoutValidation,
  };
}
