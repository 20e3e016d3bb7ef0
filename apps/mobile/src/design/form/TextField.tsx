import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, FieldBox, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

/** A labelled input. `secureTextEntry` adds the button that reveals the text. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  prefix,
  suffix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('design');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field {...{ label, isLabelHidden, hint, error, containerStyle }}>
      <FieldBox
        isFocused={isFocused}
        hasError={Boolean(error)}
        disabled={inputProps.editable === false}
      >
        {prefix ? (
          <Text variant="message" color="textMuted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text variant="message" color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            color="textMuted"
            label={t(isRevealed ? 'hideText' : 'revealText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, paddingHorizontal: 14 },
  multiline: { minHeight: 112, paddingVertical: 14, lineHeight: 21, textAlignVertical: 'top' },
  prefix: { paddingLeft: 14, marginRight: -8 },
  suffix: { paddingRight: 14 },
});
