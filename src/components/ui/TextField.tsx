import type { ReactElement } from 'react';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends InputBoxProps {
  label: string;
  /** Leaves the label to screen readers. */
  labelHidden?: boolean;
  required?: boolean;
  /** Shown below the input. `invalid` gives the error border with no message. */
  error?: string;
}

export function TextField({
  label,
  labelHidden,
  required,
  error,
  invalid,
  style,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} labelHidden={labelHidden} required={required} error={error} style={style}>
      <InputBox aria-label={label} {...props} invalid={invalid || Boolean(error)} />
    </Field>
  );
}
