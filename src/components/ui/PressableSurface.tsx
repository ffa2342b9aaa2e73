import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, DURATIONS_MS } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableSurfaceProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Fades the surface. `disabled` alone leaves it legible, for controls that still show a value. */
  dimmed?: boolean;
}

export function PressableSurface({ style, dimmed = false, ...props }: PressableSurfaceProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const scaleReduction = useReducedMotion() ? 0 : 0.02;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: dimmed ? DISABLED_OPACITY : 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressProgress.set(1)}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS_MS.press }))}
      style={[style, feedbackStyle]}
    />
  );
}
