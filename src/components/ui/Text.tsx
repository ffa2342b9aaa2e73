import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALES, TYPOGRAPHY, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MaxFontScaleContext } from './BarFontScaleLimit';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Colors;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = maxFontSizeMultiplier ?? MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
  const maxContainerFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={Math.min(maxFontScale, maxContainerFontScale)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
