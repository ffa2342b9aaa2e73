import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { UnreadableFileState } from './UnreadableFileState';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const ZOOM_TIMING = { duration: DURATIONS_MS.transition };

interface Zoom {
  scale: number;
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** Keeps the photo's edges from being dragged into the frame. */
function clampZoom({ scale, x, y }: Zoom, frame: Size, aspectRatio: number): Zoom {
  'worklet';
  const photoWidth = Math.min(frame.width, frame.height * aspectRatio);
  const maxX = Math.max(0, (photoWidth * scale - frame.width) / 2);
  const maxY = Math.max(0, ((photoWidth / aspectRatio) * scale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales so that the part of the photo under the focal point stays there. */
function scaleAround(zoom: Zoom, scale: number, focalX: number, focalY: number, frame: Size): Zoom {
  'worklet';
  const ratio = scale / zoom.scale;
  const offsetX = focalX - frame.width / 2;
  const offsetY = focalY - frame.height / 2;
  return { scale, x: offsetX - (offsetX - zoom.x) * ratio, y: offsetY - (offsetY - zoom.y) * ratio };
}

export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  // The file moves when its upload is confirmed, so an error concerns only one `uri`.
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const frame = useSharedValue<Size>({ width: 0, height: 0 });
  const aspectRatio = useSharedValue(1);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
    zoom.set(
      clampZoom(scaleAround(zoom.get(), scale, focalX, focalY, frame.get()), frame.get(), aspectRatio.get()),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, frame.get(), aspectRatio.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = clampZoom(
        scaleAround(zoom.get(), scale, x, y, frame.get()),
        frame.get(),
        aspectRatio.get(),
      );
      zoom.set(withTiming({ ...target }, ZOOM_TIMING));
    });

  if (unreadableUri === uri) return <UnreadableFileState kind="photo" />;
  return (
    <>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <View
          collapsable={false}
          onLayout={(event) => frame.set(event.nativeEvent.layout)}
          style={styles.frame}
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              testID="photo"
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              onLoad={({ source }) => aspectRatio.set(source.width / source.height)}
              onError={() => setUnreadableUri(uri)}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Text variant="metadata" color="textMuted" style={[styles.hint, { paddingBottom: bottomInset }]}>
        {t('attachments.preview.zoomHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // expo-image decodes at the size of its view, so a view twice as large keeps detail for zooming. With
  // `allowDownscaling` off it decodes every pixel, and Android crashes on a bitmap of over 100 MB.
  photo: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
  hint: { paddingTop: SPACING.medium, textAlign: 'center' },
});
