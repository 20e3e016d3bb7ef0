import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useTheme } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconComponent;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'accent';
  color?: ColorName;
  isFilled?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  isFilled,
  isBusy = false,
  disabled = false,
  style,
  testID,
}: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = { plain: undefined, raised: colors.surfaceRaised, accent: colors.accent }[
    variant
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} isFilled={isFilled} size={variant === 'plain' ? 22 : 20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
