import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/state/useIsOnline';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useToast } from './Toast';
import { fixedColors, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'muted' | 'dangerLink';

const VARIANTS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'text', border: 'borderStrong' },
  danger: { text: 'onAccent', fill: 'danger' },
  link: { text: 'accent' },
  muted: { text: 'textMuted' },
  dangerLink: { text: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** While offline, a press shows the reason instead of calling `onPress`. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { t } = useTranslation('design');
  const { colors } = useTheme();
  const showToast = useToast();
  const isBlocked = !useIsOnline() && requiresNetwork;
  const { text, fill, border } = VARIANTS[variant];
  const isBoxed = Boolean(fill ?? border);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => (isBlocked ? showToast({ message: t('requiresNetwork') }) : onPress())}
      testID={testID}
      style={[
        styles.button,
        isBoxed && styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        (disabled || isBlocked) && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={text} />
      )}
      <Text
        weight="bold"
        color={text}
        align="center"
        style={[styles.label, fill && styles.filledLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: fixedColors.transparent,
  },
  regular: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  small: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  filledLabel: { fontSize: 15 },
});
