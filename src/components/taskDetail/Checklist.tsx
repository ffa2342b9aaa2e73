import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { RegisterField } from '@/hooks/taskDetail/useScrollToField';
import type { TaskForm } from '@/hooks/taskDetail/useTaskForm';
import type { Task, TemplateField } from '@/types/api';
import { applyFieldInput, getFieldInput, getNormalizedValues } from '@/utils/taskDetail/taskFormDraft';
import { findFieldValueError, getFieldValue } from '@/utils/tasks/fieldValues';
import { formatFieldValue } from '@/utils/tasks/formatFieldValue';
import { ChoiceField } from './ChoiceField';
import { FieldGrid } from './FieldGrid';
import type { FieldInputProps } from './fieldInputProps';
import { OpticalPowerField } from './OpticalPowerField';
import { TextInputField } from './TextInputField';

const FIELD_COMPONENTS: Record<TemplateField['inputType'], ComponentType<FieldInputProps>> = {
  text: TextInputField,
  number: TextInputField,
  optical_power: OpticalPowerField,
  choice: ChoiceField,
  yes_no: ChoiceField,
};

interface ChecklistProps {
  task: Task;
  form: TaskForm;
  registerField: RegisterField;
}

/** The editable fields of the task's template. */
export function Checklist({ task, form, registerField }: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const values = getNormalizedValues(task, form.values);
  const requiredFields = task.template.fields.filter((field) => field.required);
  const requiredCount = requiredFields.length;
  const filledCount = requiredFields.filter((field) => {
    const value = getFieldValue(values, field.key);
    return value !== '' && !findFieldValueError(field, value);
  }).length;
  const progress = t('taskDetail.checklist.progress', { filledCount, requiredCount });

  function renderField(field: TemplateField): ReactElement {
    const { key } = field;
    const FieldComponent = FIELD_COMPONENTS[field.inputType];
    const officeValue = getFieldValue(task.fields, key);
    const hasConflict =
      officeValue !== getFieldValue(values, key) &&
      officeValue !== getFieldValue(form.values.baseFields, key);
    return (
      <>
        <FieldComponent
          field={field}
          input={getFieldInput(task, form.values, key)}
          error={form.errors.fields?.[key]?.message}
          onChange={(input) => form.changeValues(applyFieldInput(task, form.getValues(), field, input))}
        />
        {hasConflict && (
          <Text variant="notice" color="warning" style={styles.conflict}>
            {t('taskDetail.checklist.officeValue', { value: formatFieldValue(field, officeValue) })}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      {requiredCount > 0 && (
        <>
          <SectionHeader
            title={t('taskDetail.checklist.title')}
            trailing={
              <Text variant="metadata" color="textMuted">
                {progress}
              </Text>
            }
          />
          <ProgressSegments label={progress} completedCount={filledCount} totalCount={requiredCount} />
        </>
      )}
      <FieldGrid fields={task.template.fields} renderField={renderField} registerField={registerField} />
    </>
  );
}

const styles = StyleSheet.create({ conflict: { paddingHorizontal: SPACING.tiny } });
