import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CornerGlowProps {
  color: keyof Colors;
  opacity: number;
  height: number;
}

/** A radial gradient that spreads from the parent's top right corner. */
export function CornerGlow({ color, opacity, height }: CornerGlowProps): ReactElement {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={90} cy={8} r={72} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={stopColor} stopOpacity={opacity * 0.36} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
