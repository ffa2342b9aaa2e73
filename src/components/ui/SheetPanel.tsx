import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const MARGIN = SPACING.small;
const MIN_BOTTOM_PADDING = 20;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** The modal's fade covers the rest of the way in and out. */
const HIDDEN_OFFSET = 240;
const SLIDE_TIMING = { duration: DURATIONS_MS.transition, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The sliding surface of a `Sheet`, with the grabber that drags it away. */
export function SheetPanel({ visible, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  // The panel extends into the bottom inset, so that it covers the tab bar or footer behind it.
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - MARGIN, MIN_BOTTOM_PADDING);
  const offset = useSharedValue(HIDDEN_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // Not `entering` and `exiting`: inside a Modal they make buttons untappable on Android.
  useEffect(() => {
    offset.set(withTiming(visible ? 0 : offset.get() + HIDDEN_OFFSET, SLIDE_TIMING));
  }, [offset, visible]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // Slides back in every case, because `onClose` may keep the sheet open to protect typed text.
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom }, slideStyle]}>
      {children}
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea}>
          <View style={styles.grabber} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.medium,
    margin: MARGIN,
    paddingTop: 32,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dragArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: SIZES.touchTarget,
    alignItems: 'center',
    paddingTop: SPACING.medium,
  },
  grabber: { width: 40, height: 5, borderRadius: RADII.round, backgroundColor: colors.borderStrong },
}));
