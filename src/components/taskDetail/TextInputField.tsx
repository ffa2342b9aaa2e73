import type { ReactElement, ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { FieldInputProps } from './fieldInputProps';

interface TextInputFieldProps extends FieldInputProps {
  leading?: ReactNode;
  /** Shown after the unit. */
  trailing?: ReactNode;
}

/** A template field that is typed: text or a number. */
export function TextInputField({
  field,
  input,
  error,
  onChange,
  leading,
  trailing,
}: TextInputFieldProps): ReactElement {
  return (
    <TextField
      label={field.label}
      required={field.required}
      placeholder={field.placeholder}
      multiline={field.multiline}
      inputMode={field.inputType === 'text' ? 'text' : 'decimal'}
      value={input}
      error={error}
      onChangeText={onChange}
      leading={leading}
      trailing={
        <>
          {field.unit ? (
            <Text variant="metadata" color="textMuted">
              {field.unit}
            </Text>
          ) : null}
          {trailing}
        </>
      }
    />
  );
}
