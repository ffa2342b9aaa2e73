import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING, type Colors } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { buildLargeContentProps } from './buildLargeContentProps';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

const ICON_COLORS = {
  surface: 'text',
  primary: 'onAccent',
  secondary: 'text',
  onAccent: 'onAccent',
  plain: 'text',
} satisfies Record<string, keyof Colors>;

interface IconButtonProps extends Pick<ViewProps, 'style' | 'testID'> {
  icon: LucideIcon;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  /** `surface` is for headers, `onAccent` for hero cards, `plain` for rows and fields. */
  variant?: keyof typeof ICON_COLORS;
  /** Shows a spinner instead of the icon and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  loading = false,
  disabled,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = ICON_COLORS[variant];
  return (
    <PressableSurface
      aria-label={label}
      {...buildLargeContentProps(label)}
      testID={testID}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {loading ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon icon={icon} color={color} />}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  onAccent: { backgroundColor: colors.onAccentSurface },
  // The target overlaps the container's padding so that the icon lines up with the content edge.
  plain: { marginRight: -SPACING.medium, marginVertical: -SPACING.tiny },
}));
