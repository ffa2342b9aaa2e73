import { memo, use, type ReactElement } from 'react';
import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { MAX_TITLE_FONT_SCALES, TYPOGRAPHY, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { MaxFontScaleContext } from './BarFontScaleLimit';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: keyof Colors;
}

function limitFontScale(style: StyleProp<TextStyle>, maxFontScale: number): NativeTextProps {
  if (Platform.OS !== 'android' || PixelRatio.getFontScale() <= maxFontScale) {
    return { style, maxFontSizeMultiplier: maxFontScale };
  }
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return {
    style: [style, { fontSize: fontSize * maxFontScale, lineHeight: lineHeight * maxFontScale }],
    allowFontScaling: false,
  };
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = maxFontSizeMultiplier ?? MAX_TITLE_FONT_SCALES[variant] ?? use(MaxFontScaleContext);
  const textStyle = [TYPOGRAPHY[variant], { color: colors[color] }, style];
  return <NativeText {...props} {...limitFontScale(textStyle, maxFontScale)} />;
});
