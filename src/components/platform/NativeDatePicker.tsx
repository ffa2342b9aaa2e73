import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '@/services/platform/PlatformServices';

export function NativeDatePicker({ date, onSelect, onCancel }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      value={parseISO(date)}
      onValueChange={(_event, selectedDate) => onSelect(format(selectedDate, 'yyyy-MM-dd'))}
      onDismiss={onCancel}
    />
  );
}
