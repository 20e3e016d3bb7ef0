import { StyleSheet, Text as NativeText } from 'react-native';

import { fonts, Text, useTheme } from '@/design';

import { getLinkUrl, splitTextSpans } from './textSpans';
import { useOpenLink } from './useOpenLink';

interface MessageTextProps {
  text: string;
  hasMarkup: boolean;
}

export function MessageText({ text, hasMarkup }: MessageTextProps) {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <Text variant="message">
      {splitTextSpans(text, hasMarkup).map((span, index) => {
        if (span.style === 'plain') {
          return span.text;
        }
        return span.style === 'link' ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => openLink(getLinkUrl(span.text))}
            style={[styles.link, { color: colors.accent }]}
          >
            {span.text}
          </NativeText>
        ) : (
          <NativeText key={index} style={styles[span.style]}>
            {span.text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
});
