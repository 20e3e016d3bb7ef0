import { StyleSheet } from 'react-native';
import { fonts } from '@/design';

/** The text style of each `TextSpan` style. */
export const spanStyles = StyleSheet.create({
  plain: {},
  link: { textDecorationLine: 'underline' },
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
});
