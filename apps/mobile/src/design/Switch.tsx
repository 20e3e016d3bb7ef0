import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useNative } from '@/native';

import { useTheme } from './ThemeProvider';
import { durations, fixedColors, MIN_TOUCH_SIZE, radius } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 16;

export interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled = false }: SwitchProps) {
  const { colors } = useTheme();
  const { haptics } = useNative();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  function toggleValue() {
    haptics.trigger('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.accent : colors.borderStrong }]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onAccent : fixedColors.white },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 42, height: 26, padding: 3, borderRadius: radius.full },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
  disabled: { opacity: 0.45 },
});
