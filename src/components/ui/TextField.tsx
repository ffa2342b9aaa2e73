import type { ReactElement } from 'react';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends InputBoxProps {
  label: string;
  required?: boolean;
  /** Shown below the input. `invalid` gives the error border with no message. */
  error?: string;
}

export function TextField({
  label,
  required,
  error,
  invalid,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} required={required} error={error} style={style}>
      <InputBox aria-label={label} {...props} invalid={invalid || Boolean(error)} />
    </Field>
  );
}
