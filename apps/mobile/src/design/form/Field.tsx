import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useTheme } from '../ThemeProvider';
import { radius, spacing } from '../tokens';
import { Touchable } from '../Touchable';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text weight="bold" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  hasError: boolean;
  disabled?: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, hasError, disabled, children }: FieldBoxProps) {
  const { colors } = useTheme();
  const validBorder = isFocused ? colors.accent : colors.borderStrong;
  const surface = {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : validBorder,
  };
  return <View style={[styles.box, surface, disabled && styles.disabled]}>{children}</View>;
}

export interface PickerFieldProps extends FieldProps {
  /** The chosen value as text. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon = ChevronDown,
  leading,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation('design');
  const shownText = text ?? placeholder ?? t('choose');
  const canClear = text !== undefined && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <FieldBox hasError={Boolean(fieldProps.error)} disabled={disabled}>
        <Touchable
          aria-label={`${fieldProps.label}: ${shownText}`}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.picker}
        >
          {leading}
          <Text
            variant="message"
            color={text === undefined ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={styles.pickerText}
          >
            {shownText}
          </Text>
          {!canClear && <Icon icon={icon} size={18} color="textMuted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t('remove', { name: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontSize: 13 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  disabled: { opacity: 0.55 },
  picker: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  pickerText: { flex: 1 },
});
