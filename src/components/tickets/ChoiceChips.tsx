import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  disabled: boolean;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selected={option.value === value}
              disabled={disabled}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
