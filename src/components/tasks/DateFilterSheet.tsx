import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { addDaysToDate } from '@/utils/dates';
import { DayTile } from './DayTile';

const QUICK_DAY_OFFSETS = [-1, 0, 1, 2, 3, 4];

interface DateFilterSheetProps {
  visible: boolean;
  date: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DateFilterSheet({
  visible,
  date,
  today,
  onSelect,
  onClose,
}: DateFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closeSheet(): void {
    setIsPickerOpen(false);
    onClose();
  }

  function selectDate(selectedDate: string): void {
    onSelect(selectedDate);
    closeSheet();
  }

  return (
    <Sheet visible={visible} onClose={closeSheet} title={t('tasks.filter.dateTitle')}>
      {isPickerOpen ? (
        <DatePicker date={date} onSelect={selectDate} onCancel={() => setIsPickerOpen(false)} />
      ) : (
        <>
          <View role="radiogroup" aria-label={t('tasks.filter.dateTitle')} style={styles.days}>
            {QUICK_DAY_OFFSETS.map((dayOffset) => addDaysToDate(today, dayOffset)).map((day) => (
              <DayTile
                key={day}
                date={day}
                today={today}
                selected={day === date}
                onPress={() => selectDate(day)}
              />
            ))}
          </View>
          <Button
            variant="secondary"
            icon={CalendarDays}
            label={t('tasks.filter.pickDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
