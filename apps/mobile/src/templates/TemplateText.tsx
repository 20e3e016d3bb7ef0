import { Text as NativeText } from 'react-native';

import { joinAmountsAndTimes, spanStyles, splitTextSpans } from '@/conversations';
import { fonts, Text, useTheme, type TextProps } from '@/design';
import { getVariableLabel } from './labels';
import { splitBody, type BodyPart } from './variables';

export type TemplateValues = Record<string, string | undefined>;

interface TemplateTextProps extends TextProps {
  body: string;
  values?: TemplateValues;
}

/** A template's styled body. A variable shows its value or, without one, its label in brackets. */
export function TemplateText({ body, values = {}, ...textProps }: TemplateTextProps) {
  const { colors } = useTheme();

  function renderPart({ text, isVariable }: BodyPart, index: number) {
    return isVariable ? (
      <NativeText key={index} style={{ color: colors.accent, fontFamily: fonts.semiBold }}>
        {values[text]?.trim() || `[${getVariableLabel(text)}]`}
      </NativeText>
    ) : (
      text
    );
  }

  return (
    <Text {...textProps}>
      {splitTextSpans(joinAmountsAndTimes(body), true).map((span, index) => (
        <NativeText key={index} style={spanStyles[span.style]}>
          {splitBody(span.text).map(renderPart)}
        </NativeText>
      ))}
    </Text>
  );
}
