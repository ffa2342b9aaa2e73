import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { buildLargeContentProps } from './buildLargeContentProps';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

/** The transparent margin above and below a chip that extends its touch target to 48 points. */
export const CHIP_TARGET_PADDING = 5;

interface ChipProps extends Pick<ViewProps, 'aria-label' | 'testID'> {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `radio` when `selected` is given, otherwise to `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  disabled,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'background' : 'textSecondary';
  return (
    <PressableSurface
      {...buildLargeContentProps(label)}
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      dimmed={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { maxWidth: '100%', alignSelf: 'flex-start', paddingVertical: CHIP_TARGET_PADDING },
  chip: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget - 2 * CHIP_TARGET_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: 13,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
