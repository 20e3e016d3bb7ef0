import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '../Text';
import { useTheme } from '../ThemeProvider';
import { fonts } from '../tokens';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a label or a border. */
export function Input({ style, ...props }: InputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
