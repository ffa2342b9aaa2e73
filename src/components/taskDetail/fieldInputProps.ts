import type { TemplateField } from '@/types/api';

export interface FieldInputProps {
  field: TemplateField;
  /** The text as typed, or an option's value. */
  input: string;
  error: string | undefined;
  onChange: (input: string) => void;
}
