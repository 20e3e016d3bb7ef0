import { StyleSheet, useWindowDimensions } from 'react-native';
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
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/design';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;
const TIMING = { duration: durations.normal };

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called after a vertical swipe on the unzoomed image. */
  onDismiss: () => void;
}

export function ZoomableImage({ uri, label, onDismiss }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(targetScale: number) {
    'worklet';
    const maxX = ((targetScale - 1) * width) / 2;
    const maxY = ((targetScale - 1) * height) / 2;
    scale.set(withTiming(targetScale, TIMING));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX), TIMING));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY), TIMING));
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
      onDeactivate: () => settleAtScale(scale.get()),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) => {
        offsetX.set(scale.get() > 1 ? offsetX.get() + changeX : 0);
        offsetY.set(offsetY.get() + changeY);
      },
      onDeactivate: () => {
        if (scale.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) {
          scheduleOnRN(onDismiss);
        } else {
          settleAtScale(scale.get());
        }
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE),
    }),
  );
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={styles.frame}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, transform]}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
