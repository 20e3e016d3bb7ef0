import { Text as NativeText } from 'react-native';

import { getLinkUrl, joinAmountsAndTimes, spanStyles, splitTextSpans } from '@/conversations';
import { Text, useTheme } from '@/design';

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
      {splitTextSpans(joinAmountsAndTimes(text), hasMarkup).map((span, index) => {
        if (span.style === 'plain') {
          return span.text;
        }
        return span.style === 'link' ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => openLink(getLinkUrl(span.text))}
            style={[spanStyles.link, { color: colors.accent }]}
          >
            {span.text}
          </NativeText>
        ) : (
          <NativeText key={index} style={spanStyles[span.style]}>
            {span.text}
          </NativeText>
        );
      })}
    </Text>
  );
}
