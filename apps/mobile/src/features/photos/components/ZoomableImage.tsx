import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
// Without a limit, two quick drags count as a double tap.
const MAX_TAP_DISTANCE = 20;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
}

export function ZoomableImage({ uri, accessibilityLabel }: ZoomableImageProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveWithinFrame(x: number, y: number): void {
    'worklet';
    const maxX = (frame.get().width * (scale.get() - 1)) / 2;
    const maxY = (frame.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      scale.set(scale.get() * factor);
      moveWithinFrame(offsetX.get() * factor, offsetY.get() * factor);
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) =>
      moveWithinFrame(offsetX.get() + changeX, offsetY.get() + changeY),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    frame.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={handleLayout} style={styles.frame}>
        <Animated.Image
          accessible
          role="img"
          aria-label={accessibilityLabel}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode at the view's size, which blurs a zoomed letter.
          resizeMethod="none"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
