import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { buildLargeContentProps } from './buildLargeContentProps';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers; not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  invalid?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  invalid = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedStyle = disabled ? styles.selectedDisabled : styles.selected;
  const selectedColor = disabled ? 'textSecondary' : 'background';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, invalid && styles.invalid, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            {...buildLargeContentProps(option.label)}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text variant="label" color={isSelected ? selectedColor : 'textMuted'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: SIZES.touchTarget / 2 + 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceRaised },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, padding: SPACING.tiny },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.round,
  },
  selected: { backgroundColor: colors.text },
  selectedDisabled: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
