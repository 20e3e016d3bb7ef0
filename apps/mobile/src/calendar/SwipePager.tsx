import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations } from '@/design';

const MIN_DISTANCE = 60;
/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_SECONDS = 0.1;

interface SwipePagerProps {
  /** Called with 1 after a swipe to the left and with -1 after one to the right. */
  onSwipe: (direction: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a horizontal swipe, then slides its content in from the opposite side. */
export function SwipePager({ onSwipe, style, children }: SwipePagerProps) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const settle = withTiming(0, { duration: durations.normal });
      if (canceled || Math.abs(distance) < MIN_DISTANCE) {
        offset.set(settle);
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onSwipe, direction);
      offset.set(withSequence(withTiming((direction * width) / 2, { duration: 0 }), settle));
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / (width / 2)),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={style}>
          <Animated.View style={[styles.page, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  page: { flexDirection: 'row' },
});
