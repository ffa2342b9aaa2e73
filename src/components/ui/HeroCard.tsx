import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { CornerGlow } from './CornerGlow';

/** The accent card. Its text takes the `onAccent` colour. */
export function HeroCard({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.card, style]}>
      <CornerGlow color="gloss" opacity={0.5} height={72} />
      <View aria-hidden style={styles.rings}>
        <Svg width={110} height={110} fill="none" stroke={colors.onAccentSurface}>
          <Circle cx={80} cy={24} r={49} />
          <Circle cx={80} cy={24} r={75} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.small,
    padding: SPACING.page,
    overflow: 'hidden',
    borderRadius: RADII.heroCard,
    backgroundColor: colors.accent,
  },
  rings: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
