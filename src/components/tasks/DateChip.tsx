import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { formatRelativeDate } from '@/utils/dates';

interface DateChipProps {
  date: string;
  today: string;
  onPress: () => void;
}

export function DateChip({ date, today, onPress }: DateChipProps): ReactElement {
  const { t } = useTranslation();
  const label = formatRelativeDate(date, today);
  return (
    <Chip
      role="button"
      icon={Calendar}
      trailingIcon={ChevronDown}
      label={label}
      aria-label={t('tasks.filter.dateLabel', { date: label })}
      selected={date !== today}
      onPress={onPress}
    />
  );
}
