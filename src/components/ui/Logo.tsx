import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.accent} />
        <Path
          d="M24 16h7a16 16 0 0 1 0 32h-7"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={6.5}
          strokeLinecap="round"
        />
        <Path d="M0 32h30" stroke={colors.onAccent} strokeWidth={4} />
        <Circle cx={30} cy={32} r={5.5} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
