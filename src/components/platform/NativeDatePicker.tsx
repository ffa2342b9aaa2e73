import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/platform/PlatformServices';

/** Both pickers work in the phone's time zone, as do `parseISO` and `lightFormat`. */
function convertToDate(value: Date): string {
  return lightFormat(value, 'yyyy-MM-dd');
}

/** The library's component opens the dialog again whenever a callback changes, which resets the chosen day. */
function AndroidDateDialog({ date, onSelect, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(date),
      onValueChange: (_event, value) => onSelect(convertToDate(value)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** The calendar reports a value when the month or year wheel turns too, so a button confirms the day. */
function IosDateCalendar({ date, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(() => parseISO(date));
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        themeVariant={scheme}
        accentColor={colors.accentText}
        onValueChange={(_event, changedValue) => setValue(changedValue)}
        style={styles.calendar}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('tasks.filter.showDate')} onPress={() => onSelect(convertToDate(value))} />
      </ButtonRow>
    </>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateCalendar {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
