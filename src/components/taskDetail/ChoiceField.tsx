import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FieldInputProps } from './fieldInputProps';

/** The total length of the labels that fit one segmented row on a narrow screen. */
const MAX_SEGMENTED_LABEL_LENGTH = 24;

/** A choice or a yes/no field. Tapping the selected option of an optional field clears it. */
export function ChoiceField({ field, input, error, onChange }: FieldInputProps): ReactElement {
  const { t } = useTranslation();
  const options =
    field.inputType === 'yes_no'
      ? (['yes', 'no'] as const).map((value) => ({ value, label: t(`processes.${value}`) }))
      : (field.options ?? []);
  const isSegmented = options.map((option) => option.label).join('').length <= MAX_SEGMENTED_LABEL_LENGTH;
  const selectOption = (value: string): void => onChange(value === input && !field.required ? '' : value);

  return (
    <Field label={field.label} required={field.required} error={error}>
      {isSegmented ? (
        <SegmentedControl
          label={field.label}
          options={options}
          value={input}
          invalid={Boolean(error)}
          onChange={selectOption}
        />
      ) : (
        <View role="radiogroup" aria-label={field.label}>
          <ChipRow wrap>
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={value === input}
                onPress={() => selectOption(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Field>
  );
}
