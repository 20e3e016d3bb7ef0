import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  Column,
  durations,
  Icon,
  Text,
  useTheme,
  type ColorName,
  type IconComponent,
} from '@/design';
import { useNative } from '@/native';

const TRIGGER_DISTANCE = 88;

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  color: ColorName;
  onTrigger: () => void;
}

interface SwipeRowProps {
  /** Triggered by a swipe to the right. */
  leadingAction: SwipeAction;
  trailingAction: SwipeAction;
  /** Disable the content's buttons while `isSwiping`, so that the release is not also a press. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Triggers an action when released past `TRIGGER_DISTANCE`. It never stays open, so it recycles. */
export function SwipeRow({ leadingAction, trailingAction, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const { haptics } = useNative();
  const offset = useSharedValue(0);
  const [revealedSide, setRevealedSide] = useState<'leading' | 'trailing' | null>(null);

  const signalThreshold = () => haptics.trigger('selection');
  const triggerAction = (distance: number) =>
    (distance > 0 ? leadingAction : trailingAction).onTrigger();

  const pan = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      'worklet';
      if (Math.sign(translationX) !== Math.sign(offset.value)) {
        scheduleOnRN(setRevealedSide, translationX > 0 ? 'leading' : 'trailing');
      }
      if (Math.abs(translationX) >= TRIGGER_DISTANCE && Math.abs(offset.value) < TRIGGER_DISTANCE) {
        scheduleOnRN(signalThreshold);
      }
      offset.value = translationX;
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(offset.value) >= TRIGGER_DISTANCE) {
        scheduleOnRN(triggerAction, offset.value);
      }
      offset.value = withTiming(0, { duration: durations.normal }, isFinished => {
        if (isFinished) {
          scheduleOnRN(setRevealedSide, null);
        }
      });
    },
  });
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const action = revealedSide === 'leading' ? leadingAction : trailingAction;
  return (
    <View style={styles.clip}>
      {revealedSide && (
        <View
          aria-hidden
          style={[styles.underlay, styles[revealedSide], { backgroundColor: colors[action.color] }]}
        >
          <Column align="center" gap="xs" style={styles.action}>
            <Icon icon={action.icon} color="onAccent" />
            <Text variant="caption" weight="bold" color="onAccent">
              {action.label}
            </Text>
          </Column>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.background }, translation]}>
          {children(revealedSide !== null)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  underlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  action: { width: TRIGGER_DISTANCE },
});
