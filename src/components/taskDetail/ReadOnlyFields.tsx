import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '@/components/devices/DeviceList';
import { OntSwapSection } from '@/components/swap/OntSwapSection';
import { Field } from '@/components/ui/Field';
import { ReadOnlyField } from '@/components/ui/ReadOnlyField';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task, TemplateField } from '@/types/api';
import { getFieldValue } from '@/utils/tasks/fieldValues';
import { formatFieldValue } from '@/utils/tasks/formatFieldValue';
import { FieldGrid } from './FieldGrid';

/** Every field of the task's form, greyed out. */
export function ReadOnlyFields({ view }: { view: RecordView<Task> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = view.record;
  const completionNote = task.notes.find((note) => note.id === task.completionNoteId);

  function renderField(field: TemplateField): ReactElement {
    const value = getFieldValue(task.fields, field.key);
    return (
      <ReadOnlyField
        label={field.label}
        value={value === '' ? t('taskDetail.checklist.empty') : formatFieldValue(field, value)}
      />
    );
  }

  return (
    <>
      {task.type === 'ont_swap' && (
        <OntSwapSection
          view={view}
          isReadOnly
          onOpenSwap={() => navigation.navigate('OntSwap', { taskId: task.id })}
        />
      )}
      {task.template.fields.length > 0 && (
        <FieldGrid fields={task.template.fields} renderField={renderField} />
      )}
      {task.template.acceptsDevices &&
        (task.assignedDevices.length > 0 ? (
          <Field label={t('devices.hardware')}>
            <DeviceList devices={task.assignedDevices} />
          </Field>
        ) : (
          <ReadOnlyField label={t('devices.hardware')} value={t('taskDetail.noHardware')} />
        ))}
      <ReadOnlyField
        label={t('taskDetail.noteBox.label')}
        value={completionNote?.body ?? t('taskDetail.noteBox.empty')}
        multiline={completionNote !== undefined}
      />
    </>
  );
}
