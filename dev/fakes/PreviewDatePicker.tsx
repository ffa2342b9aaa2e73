import type { ReactElement } from 'react';
import { FONTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DatePickerProps } from '@/services/platform/PlatformServices';

export function PreviewDatePicker({ date, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label="Calendar date"
      data-testid="date-picker"
      autoFocus
      defaultValue={date}
      onChange={({ target }) => target.value && onSelect(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onCancel()}
      style={{
        minHeight: SIZES.input,
        paddingInline: SPACING.card,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: RADII.input,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}
