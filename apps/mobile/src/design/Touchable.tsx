import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { i18n } from '@/i18n';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onLongPress'> {
  /** Opens a menu. Screen readers offer it as an action. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the shared pressed state. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      accessibilityActions={
        props.onLongPress && [{ name: 'longpress', label: i18n.t('design:moreOptions') }]
      }
      onAccessibilityAction={props.onLongPress}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
