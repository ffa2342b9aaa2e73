import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DevicePicker } from '@/components/devices/DevicePicker';
import { OntSwapSection } from '@/components/swap/OntSwapSection';
import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import type { RegisterField } from '@/hooks/taskDetail/useScrollToField';
import type { TaskForm } from '@/hooks/taskDetail/useTaskForm';
import { joinNoteBodies } from '@/services/queue/definitions/noteInput';
import type { RecordView } from '@/services/queue/recordViews';
import type { Task } from '@/types/api';
import { Checklist } from './Checklist';

interface TaskFormFieldsProps {
  view: RecordView<Task>;
  form: TaskForm;
  registerField: RegisterField;
}

export function TaskFormFields({ view, form, registerField }: TaskFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = view.record;
  const noteError = form.errors.note?.message;

  return (
    <>
      {task.type === 'ont_swap' && (
        <OntSwapSection
          view={view}
          isReadOnly={view.blockingChange !== undefined}
          onOpenSwap={() => navigation.navigate('OntSwap', { taskId: task.id })}
        />
      )}
      {task.template.fields.length > 0 && <Checklist task={task} form={form} registerField={registerField} />}
      {form.isCompletion && task.template.acceptsDevices && (
        <DevicePicker
          taskId={task.id}
          devices={form.values.devices}
          showsEmptyCard={task.type === 'assign_hardware' && task.status === 'in_progress'}
          onChange={(devices) => form.changeValues({ devices })}
          onAddToNote={(text) => form.changeValues({ note: joinNoteBodies(form.getValues('note'), text) })}
        />
      )}
      {form.isCompletion && (
        <View ref={registerField('note')} style={styles.note}>
          <TextField
            label={t('taskDetail.noteBox.label')}
            placeholder={t('taskDetail.noteBox.placeholder')}
            multiline
            value={form.values.note}
            invalid={Boolean(noteError)}
            onChangeText={(note) => form.changeValues({ note })}
          />
          {noteError ? <Banner tone="danger" icon={CircleAlert} message={noteError} /> : null}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { gap: SPACING.medium } });
