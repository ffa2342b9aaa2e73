import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { RADII, SIZES, SPACING, TONE_COLORS, type ColorPair } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTheme } from '@/hooks/useTheme';
import { IsInBannerContext } from './Banner';
import { buildLargeContentProps } from './buildLargeContentProps';
import { IsInButtonRowContext } from './ButtonRow';
import { MaxButtonFontScaleContext } from './FooterFontScaleLimit';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent', flexGrow: 8 },
  secondary: { foreground: 'text', background: 'surfaceRaised', flexGrow: 1 },
  danger: { ...TONE_COLORS.danger, flexGrow: 1 },
  inverse: { foreground: 'onInverse', background: 'onAccent', flexGrow: 8 },
} satisfies Record<string, ColorPair & { flexGrow: number }>;

/** The raised surface has the lightness of a banner's tint, so it would not stand out there. */
const BANNER_SECONDARY_COLORS: ColorPair = { foreground: 'text', background: 'surface' };
const DISABLED_COLORS: ColorPair = { foreground: 'borderStrong', background: 'surfaceRaised' };

interface ButtonProps extends Pick<ViewProps, 'aria-label' | 'style' | 'testID'> {
  label: string;
  onPress: () => void;
  /** `inverse` is for hero cards. */
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Replaces the label at large text, so that a footer's main button has the width to scale fully. */
  largeTextIcon?: LucideIcon;
  /** Shows a spinner instead of the icon and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  largeTextIcon,
  loading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isInRow = use(IsInButtonRowContext);
  const isInBanner = use(IsInBannerContext);
  const maxFontScale = use(MaxButtonFontScaleContext);
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const { flexGrow } = VARIANTS[variant];
  const enabledColors = isInBanner && variant === 'secondary' ? BANNER_SECONDARY_COLORS : VARIANTS[variant];
  const { foreground, background } = disabled ? DISABLED_COLORS : enabledColors;
  const isCompact = size === 'compact';
  // Without their icons, the buttons of a row still fit one line.
  const isIconHidden = loading || isLargeText || (isCompact && isInRow && isNarrowScreen);
  const isIconOnly = isLargeText && largeTextIcon !== undefined;

  return (
    <PressableSurface
      aria-label={label}
      aria-busy={loading}
      {...(isIconOnly && buildLargeContentProps(label))}
      {...props}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isInRow && { flexGrow },
        isInRow && isNarrowScreen && styles.narrow,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isIconHidden && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
      {isIconOnly && !loading && <Icon icon={largeTextIcon} size={28} color={foreground} />}
      {!isIconOnly && (
        <Text
          variant={isCompact ? 'compactButton' : 'rowTitle'}
          color={foreground}
          maxFontSizeMultiplier={isCompact ? undefined : maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
    borderRadius: RADII.round,
  },
  regular: { minHeight: SIZES.primaryButton, paddingHorizontal: SPACING.page },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.card },
  narrow: { paddingHorizontal: SPACING.medium },
  label: { flexShrink: 1, textAlign: 'center' },
});
