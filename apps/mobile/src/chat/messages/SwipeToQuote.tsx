import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, Icon } from '@/design';

const ACTIVATION_DISTANCE = 24;
const QUOTE_DISTANCE = 56;

interface SwipeToQuoteProps {
  isEnabled: boolean;
  onQuote: () => void;
  /** Ignore presses while `isSwiping`, so that the release is not also a press. */
  children: (isSwiping: boolean) => ReactNode;
}

/** A swipe to the right calls `onQuote`. The message's menu offers the same action. */
export function SwipeToQuote({ isEnabled, onQuote, children }: SwipeToQuoteProps) {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-12, 12],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: ({ translationX }) => offset.set(clamp(translationX, 0, QUOTE_DISTANCE)),
    onDeactivate: ({ canceled }) => {
      if (!canceled && offset.get() === QUOTE_DISTANCE) {
        scheduleOnRN(onQuote);
      }
      offset.set(
        withTiming(0, { duration: durations.normal }, () => scheduleOnRN(setIsSwiping, false)),
      );
    },
  });
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={translation}>
        <View style={styles.icon}>
          <Icon icon={Reply} color="textMuted" />
        </View>
        {children(isSwiping)}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Off screen until the row slides.
  icon: { position: 'absolute', top: 0, bottom: 0, left: -44, justifyContent: 'center' },
});
